import { screen } from '@testing-library/react-native';

import { MAX_PRINT_PAGES } from '@/api/generated/limits';
import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { createAddress } from '@test/orderFactories';
import { renderWithProviders } from '@test/renderWithProviders';

import { PrintReviewStep } from './PrintReviewStep';

// FlashList measures itself on timers that outlive a test.
jest.mock('@shopify/flash-list', () => ({ FlashList: ({ ListHeaderComponent }) => ListHeaderComponent }));
jest.mock('@/features/drafts/pushDrafts', () => ({ syncDraft: () => async () => undefined }));

const PREVIEW = {
  items: [{ pageNumber: 1, imageUri: 'data:image/jpeg;base64,' }],
  nextCursor: null,
  pageCount: 1,
  unprintableCharacters: [],
  hasRecordings: false,
};

function renderStep(reply) {
  installFakeApi({ 'GET /letters/draft-1/print-preview': reply });
  renderWithProviders(
    <PrintReviewStep draftId="draft-1" address={createAddress()} feeCents={1200} ordering={{}} onBack={jest.fn()} />,
  );
}

const getPaymentButton = () => screen.getByRole('button', { name: /Continue to payment/ });

it('enables payment once the pages are shown', async () => {
  renderStep(PREVIEW);

  await screen.findByText('1 page, A5, in colour');

  expect(getPaymentButton()).toBeEnabled();
});

it('names the characters that cannot be printed', async () => {
  renderStep({ ...PREVIEW, unprintableCharacters: ['안', '녕'] });

  expect(await screen.findByText(/안 녕/)).toBeOnTheScreen();
});

it('disables payment for a letter over the page limit', async () => {
  renderStep({ ...PREVIEW, pageCount: MAX_PRINT_PAGES + 1 });

  await screen.findByText(/Shorten it/);

  expect(getPaymentButton()).toBeDisabled();
});

it('disables payment when the preview fails', async () => {
  renderStep(new ErrorReply(503, 'service_unavailable'));

  await screen.findByRole('button', { name: 'Retry' });

  expect(getPaymentButton()).toBeDisabled();
});
