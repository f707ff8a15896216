import { act, fireEvent, screen } from '@testing-library/react-native';

import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { renderWithProviders } from '@test/renderWithProviders';

import { ContactForm } from './ContactForm';

function submitPhone(routes) {
  const requests = installFakeApi(routes);
  renderWithProviders(<ContactForm initialContact={{ kind: 'phone', value: '202 555 0143' }} onCodeSent={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return requests;
}

it('shows the wait of a 429 response', async () => {
  submitPhone({ 'POST /auth/code': new ErrorReply(429, 'rate_limited', { seconds: 125 }) });

  expect(await screen.findByText(/Try again in 2:0\d/)).toBeOnTheScreen();
});

it('offers Retry when the server is unreachable', async () => {
  submitPhone({});

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('shows a refused number at the field', async () => {
  submitPhone({ 'POST /auth/code': new ErrorReply(422, 'invalid_phone') });

  expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t look like a phone number/);
});

it('ignores the return key while a request is in flight', async () => {
  const requests = submitPhone({ 'POST /auth/code': () => new Promise(() => {}) });
  await screen.findByRole('button', { name: 'Send code', busy: true });

  await act(async () => fireEvent(screen.getByLabelText('Phone number'), 'submitEditing'));

  expect(requests).toHaveLength(1);
});
