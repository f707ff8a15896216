import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_SHORT_TEXT_CHARACTERS } from '@/api/generated/limits';
import type { ReportReason, ReportTargetType } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { useDiscardPrompt } from '@/components/feedback/useDiscardPrompt';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CrisisHelpLink } from './CrisisHelpLink';
import { useCreateReport } from './queries';
import { ReasonPicker } from './ReasonPicker';

const detailsSchema = z.object({ details: createTextSchema(MAX_SHORT_TEXT_CHARACTERS, { isRequired: false }) });

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** Asks for a reason, and then for optional details. */
export function ReportSheet({ targetType, targetId, onClose }: ReportTarget & { onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const promptDiscard = useDiscardPrompt();
  const isOnline = useIsOnline();
  const createReport = useCreateReport();
  const [reason, setReason] = useState<ReportReason>();
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { details: '' },
  });

  const requestClose = async () => {
    if (getValues('details').trim() === '' || (await promptDiscard())) onClose();
  };

  const onSuccess = () => {
    showToast(t('moderation.reportSent'));
    onClose();
  };
  const sendButton = reason && (
    <Button
      label={t('moderation.sendReport')}
      isLoading={createReport.isPending}
      isDisabled={!isOnline}
      onPress={handleSubmit(({ details }) =>
        createReport.mutate({ body: { targetType, targetId, reason, details } }, { onSuccess }),
      )}
    />
  );

  return (
    <BottomSheet title={t(`moderation.reportTitles.${targetType}`)} onClose={requestClose} footer={sendButton}>
      <Text color="onSurfaceVariant">
        {targetType === 'letter' ? t('moderation.reportLetterMessage') : t('moderation.reportMessage')}
      </Text>
      {reason ? (
        <>
          <ListRow
            title={t(`moderation.reasons.${reason}`)}
            trailing={
              <Text variant="button" color="primary">
                {t('moderation.changeReason')}
              </Text>
            }
            onPress={() => setReason(undefined)}
          />
          <FormTextField
            control={control}
            name="details"
            label={t('moderation.details')}
            characterLimit={MAX_SHORT_TEXT_CHARACTERS}
            multiline
          />
          {reason === 'selfHarm' && <CrisisHelpLink />}
        </>
      ) : (
        <ReasonPicker selectedReason={reason} onSelect={setReason} />
      )}
    </BottomSheet>
  );
}
