import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { renderWithProviders, TEST_NOW } from '@test/renderWithProviders';

import { RedEnvelopeCard } from './RedEnvelopeCard';

const ACTIVE_ENVELOPE = {
  id: 'e1',
  state: 'active',
  isReward: false,
  isOwn: false,
  greeting: 'For dumplings',
  totalCents: null,
  shareCount: 1,
  ownClaimCents: null,
  refundedCents: null,
  expiresAt: addHours(TEST_NOW, 23).toISOString(),
  claims: [],
};
const MEI_CLAIM = { user: { id: 'mei', nickname: 'Mei', isDeleted: false }, amountCents: 520 };

function renderCard(overrides = {}, routes = {}) {
  installFakeApi({
    'GET /config': { currency: 'CNY' },
    'GET /red-envelopes/e1': { ...ACTIVE_ENVELOPE, ...overrides },
    ...routes,
  });
  renderWithProviders(<RedEnvelopeCard envelopeId="e1" />);
}

const findClaimButton = () => screen.findByRole('button', { name: 'Claim red envelope' });

it.each([
  ['Not claimed yet · 23 h left', { isOwn: true, totalCents: 520 }],
  ['Claimed by Mei', { isOwn: true, state: 'exhausted', claims: [MEI_CLAIM] }],
  ['You claimed ¥5.20', { shareCount: 3, ownClaimCents: 520, claims: [MEI_CLAIM] }],
  ['All claimed', { state: 'exhausted', claims: [MEI_CLAIM] }],
  ['Expired', { state: 'expired' }],
  ['Expired · ¥5.20 returned to your wallet', { isOwn: true, state: 'expired', refundedCents: 520 }],
])('shows %p and no Claim button', async (expectedStatus, overrides) => {
  renderCard(overrides);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Claim red envelope' })).toBeNull();
});

it('disables Claim while offline', async () => {
  renderCard();
  await findClaimButton();

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Claim red envelope', disabled: true })).toBeOnTheScreen();
});

it('shows the claim after a retry finds that the first request succeeded', async () => {
  let envelope = ACTIVE_ENVELOPE;
  const refuseClaim = () => {
    envelope = { ...ACTIVE_ENVELOPE, state: 'exhausted', ownClaimCents: 520 };
    return new ErrorReply(409, 'envelope_already_claimed');
  };
  renderCard({}, { 'GET /red-envelopes/e1': () => envelope, 'POST /red-envelopes/e1/claim': refuseClaim });

  fireEvent.press(await findClaimButton());

  expect(await screen.findByText('You claimed ¥5.20')).toBeOnTheScreen();
});
