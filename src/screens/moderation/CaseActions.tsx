import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { useLiftSuspension, useRemoveTarget, useRestoreTarget } from '@/features/moderation/queries';
import { spacing } from '@/theme';

interface CaseActionsProps {
  moderationCase: CaseSummary;
  onSuspend(moderationCase: CaseSummary): void;
}

export function CaseActions({ moderationCase, onSuspend }: CaseActionsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const removeTarget = useRemoveTarget();
  const restoreTarget = useRestoreTarget();
  const liftSuspension = useLiftSuspension();

  const { id, state, targetType, isAutoHidden, canSuspend, suspensionReason } = moderationCase;
  const request = { path: { case_id: id } };
  const isUser = targetType === 'user';
  const isHidden = isAutoHidden || (state === 'actioned' && !isUser);

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: t('moderation.removeTitle'),
      message: t('moderation.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeTarget.mutate(request, { onSuccess: () => showToast(t('moderation.removed')) });
  };
  const announceRestoration = () => showToast(isHidden ? t('moderation.restored') : t('moderation.kept'));

  return (
    <View style={styles.actions}>
      {(state === 'open' || isHidden) && (
        <Button
          label={isHidden ? t('moderation.restore') : t('moderation.keep')}
          variant="tonal"
          isCompact
          isLoading={restoreTarget.isPending}
          onPress={() => restoreTarget.mutate(request, { onSuccess: announceRestoration })}
        />
      )}
      {state !== 'actioned' && !isUser && (
        <Button
          label={t('common.remove')}
          variant="outlined"
          isCompact
          isLoading={removeTarget.isPending}
          onPress={confirmRemoval}
        />
      )}
      {canSuspend && (
        <Button
          label={t('moderation.suspend')}
          variant="destructiveText"
          isCompact
          onPress={() => onSuspend(moderationCase)}
        />
      )}
      {suspensionReason && (
        <Button
          label={t('moderation.liftSuspension')}
          variant="outlined"
          isCompact
          isLoading={liftSuspension.isPending}
          onPress={() =>
            liftSuspension.mutate(request, { onSuccess: () => showToast(t('moderation.suspensionLifted')) })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
