import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteOwnAccountMutation,
  getDeletionPreviewOptions,
  getLatestExportOptions,
  getLatestExportQueryKey,
  startExportMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { getExportDownload } from '@/api/generated/sdk.gen';
import { useUserId } from '@/features/session/useUserId';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

import { clearAccountFromPhone } from './clearAccountFromPhone';

const PREVIEW_POLL_INTERVAL_MS = 5000;

export function useLatestExport() {
  return useQuery({ ...getLatestExportOptions(), staleTime: 0 });
}

export function useStartExport() {
  const queryClient = useQueryClient();
  return useMutation({
    ...startExportMutation(),
    onSuccess: (latest) => queryClient.setQueryData(getLatestExportQueryKey(), latest),
  });
}

export function useDownloadExport() {
  const { fileSharing } = useDeviceAdapters();
  return useMutation({
    mutationFn: async () => {
      const { data } = await getExportDownload();
      await fileSharing.shareDownload({ url: data.url, fileName: 'Waxwing.zip', mimeType: 'application/zip' });
    },
  });
}

/** Polled, because it sums up the wallet, orders and intimate accounts, which change while the screen is open. */
export function useDeletionPreview() {
  return useQuery({ ...getDeletionPreviewOptions(), staleTime: 0, refetchInterval: PREVIEW_POLL_INTERVAL_MS });
}

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  return useMutation({
    ...deleteOwnAccountMutation(),
    meta: { invalidates: ['accountDeletion'] },
    onSuccess: ({ isDeleted }) => (isDeleted ? dispatch(clearAccountFromPhone(userId)) : undefined),
  });
}
