import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { renderWithProviders } from '@test/renderWithProviders';

import { RedEnvelopeSheet } from './RedEnvelopeSheet';

function renderSheet(claimantCount = 1) {
  const requests = installFakeApi({
    'GET /config': { currency: 'CNY' },
    'POST /orders': new ErrorReply(503, 'service_unavailable'),
  });
  renderWithProviders(
    <RedEnvelopeSheet hint="" claimantCount={claimantCount} createItem={(terms) => terms} onClose={jest.fn()} />,
  );
  return () => requests.filter(({ route }) => route === 'POST /orders').map(({ body }) => body);
}

const findContinueButton = () => screen.findByRole('button', { name: /^Continue to payment/, disabled: false });

async function submitAmount(text: string) {
  await screen.findByRole('radio', { name: '¥5.20' });
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  fireEvent.press(await findContinueButton());
}

it.each([
  ['0', 'The smallest amount is 0.01.'],
  ['200.01', 'A red envelope holds up to ¥200.00.'],
  ['5.201', 'Use at most two decimals.'],
  ['1,000', /thousands separator/],
])('refuses %p with the reason', async (text, expectedMessage) => {
  const listOrders = renderSheet();

  await submitAmount(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listOrders()).toEqual([]);
});

it('refuses less than one cent a share', async () => {
  renderSheet(3);

  await submitAmount('0.02');

  expect(await screen.findByText(/at least 0.01 for each share/)).toBeOnTheScreen();
});

it('offers at most 20 shares', async () => {
  const listOrders = renderSheet(35);

  await submitAmount('20');

  await screen.findByText(/isn’t answering/);
  expect(listOrders()[0].item).toEqual({ amountCents: 2000, greeting: '', shareCount: 20 });
});

it('repeats a failed request with the same order id', async () => {
  const listOrders = renderSheet();
  await submitAmount('5.20');
  await screen.findByText(/isn’t answering/);

  fireEvent.press(await findContinueButton());

  await waitFor(() => expect(listOrders()).toHaveLength(2));
  expect(listOrders()[1].id).toBe(listOrders()[0].id);
});

it('disables payment while offline', async () => {
  onlineManager.setOnline(false);

  renderSheet();

  expect(await screen.findByRole('button', { name: 'Continue to payment' })).toBeDisabled();
});
