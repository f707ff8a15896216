import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProfile } from '@test/factories';
import { installFakeApi } from '@test/fakeApi';
import { renderWithProviders } from '@test/renderWithProviders';

import { ProfileForm } from './ProfileForm';

function submitNickname(nickname) {
  renderWithProviders(<ProfileForm profile={createProfile()} submitLabel="Save" />);
  fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('saves the trimmed nickname', async () => {
  const requests = installFakeApi({ 'PUT /me': createProfile() });

  submitNickname('  Lena B ');

  await waitFor(() => expect(requests[0].body.nickname).toBe('Lena B'));
});

it('refuses a nickname of 31 characters at the field', async () => {
  installFakeApi({});

  submitNickname('信'.repeat(31));

  expect(await screen.findByText('Keep it to 30 characters or fewer.')).toBeOnTheScreen();
});

it('keeps the nickname when the server is unreachable', async () => {
  installFakeApi({});

  submitNickname('Lena B');

  await screen.findByText(/couldn’t reach Waxwing/);
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Lena B');
});
