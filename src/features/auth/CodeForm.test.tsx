import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { spyOnAndroidBack } from '@test/androidBack';
import { renderWithProviders } from '@test/renderWithProviders';

import { CodeForm } from './CodeForm';

const contact = { kind: 'phone', value: '+12025550143' };

function pasteCode(text, submitCode) {
  renderWithProviders(<CodeForm contact={contact} submitCode={submitCode} onEditContact={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

it.each([' 047 593', '０４７５９３'])('submits the digits of "%s" once', async (text) => {
  const submitCode = jest.fn(async () => undefined);

  pasteCode(text, submitCode);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

  await waitFor(() => expect(submitCode.mock.calls).toEqual([[{ contact, code: '047593' }]]));
});

it('keeps the code for a retry when the server is unreachable', async () => {
  pasteCode('047593', () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('disables resending during the countdown', () => {
  pasteCode('', jest.fn());

  expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();
});

it("returns to the contact step on Android's back button", () => {
  const pressBack = spyOnAndroidBack();
  const onEditContact = jest.fn();
  renderWithProviders(<CodeForm contact={contact} submitCode={jest.fn()} onEditContact={onEditContact} />);

  pressBack();

  expect(onEditContact).toHaveBeenCalledTimes(1);
});
