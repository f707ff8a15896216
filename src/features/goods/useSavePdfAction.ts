import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { getApiUrl } from '@/api/client';
import { UserFacingError } from '@/api/errors';
import type { LetterSummary } from '@/api/generated/types.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import type { SheetAction } from '@/components/layout/ActionSheet';
import { selectSession } from '@/features/session/sessionSlice';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

export function useSavePdfAction(letter: LetterSummary): SheetAction {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { fileSharing } = useDeviceAdapters();
  const token = useAppSelector(selectSession)?.token;

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (!isOnline) throw new UserFacingError(t('common.offlineError'));
      showToast(t('goods.pdf.preparing'));
      try {
        await fileSharing.shareDownload({
          url: `${getApiUrl()}/letters/${letter.id}/pdf`,
          headers: { Authorization: `Bearer ${token}` },
          fileName: `Waxwing-${format(letter.deliveredAt ?? letter.sentAt, 'yyyy-MM-dd-HHmm')}.pdf`,
          mimeType: 'application/pdf',
        });
      } catch (error) {
        throw new UserFacingError(t('goods.pdf.failed'), { cause: error });
      }
    },
  });

  return {
    label: t('goods.pdf.save'),
    icon: 'document-text-outline',
    onPress: () => {
      if (!isPending) mutate();
    },
  };
}
