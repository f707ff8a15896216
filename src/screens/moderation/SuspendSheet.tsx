import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseSummary, ReportReason } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Text } from '@/components/Text';
import { useSuspendAuthor } from '@/features/moderation/queries';
import { ReasonPicker } from '@/features/moderation/ReasonPicker';

export function SuspendSheet({ moderationCase, onClose }: { moderationCase: CaseSummary; onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const suspendAuthor = useSuspendAuthor();
  const [reason, setReason] = useState<ReportReason>(moderationCase.reasons[0]?.reason ?? 'other');

  const onSuccess = () => {
    showToast(t('moderation.suspended'));
    onClose();
  };

  return (
    <BottomSheet
      title={t('moderation.suspendTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('moderation.suspend')}
          variant="accent"
          isLoading={suspendAuthor.isPending}
          onPress={() =>
            suspendAuthor.mutate({ path: { case_id: moderationCase.id }, body: { reason } }, { onSuccess })
          }
        />
      }
    >
      <Text color="onSurfaceVariant">{t('moderation.suspendMessage')}</Text>
      <ReasonPicker selectedReason={reason} onSelect={setReason} />
    </BottomSheet>
  );
}
