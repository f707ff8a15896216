import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { renderWithProviders, TEST_SESSION } from '@test/renderWithProviders';

import { useSavePdfAction } from './useSavePdfAction';

function SavePdfButton() {
  return <Button {...useSavePdfAction({ id: 'letter-1', deliveredAt: '2027-01-10T09:12:00' })} />;
}

function savePdf(shareDownload) {
  renderWithProviders(<SavePdfButton />, { fileSharing: { shareDownload } });
  fireEvent.press(screen.getByRole('button', { name: 'Save as PDF' }));
}

it('downloads the PDF with the session token', async () => {
  const shareDownload = jest.fn();

  savePdf(shareDownload);

  await waitFor(() => expect(shareDownload).toHaveBeenCalled());
  expect(shareDownload.mock.calls[0][0]).toMatchObject({
    url: expect.stringContaining('/letters/letter-1/pdf'),
    headers: { Authorization: `Bearer ${TEST_SESSION.token}` },
  });
});

it('reports a failed download', async () => {
  savePdf(jest.fn().mockRejectedValue(new Error('UnableToDownload')));

  expect(await screen.findByText(/couldn’t make the PDF/)).toBeOnTheScreen();
});

it('reports being offline', async () => {
  onlineManager.setOnline(false);

  savePdf(jest.fn());

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});
