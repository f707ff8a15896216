import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionPreview } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useToast } from '@/components/feedback/ToastProvider';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { BottomBar } from '@/components/layout/BottomBar';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { SectionHeading } from '@/components/SectionHeading';
import { useDeleteAccount, useDeletionPreview } from '@/features/account/queries';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';

import { DeletionEffects, DeletionPreparations } from './DeletionSections';

export function DeleteAccountScreen() {
  const preview = useDeletionPreview();
  return (
    <Screen>
      <TopBar />
      {preview.data ? <DeletionForm preview={preview.data} /> : <QueryFallback query={preview} />}
    </Screen>
  );
}

function DeletionForm({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatMoney = useFormatMoney();
  const deleteAccount = useDeleteAccount();
  const [shouldDeletePosts, setShouldDeletePosts] = useState(false);
  // The amount, not a flag, so that agreeing to one balance never gives up a larger one.
  const [forfeitedCents, setForfeitedCents] = useState(0);
  const { balanceCents, refundableCents, postCount, blockers } = preview;
  const isBalanceSettled = balanceCents === 0 || forfeitedCents === balanceCents;
  const step = refundableCents > 0 ? 'refund' : 'delete';

  async function confirmStep() {
    const isConfirmed = await confirm({
      title: t(`deletion.${step}.title`),
      message: t(`deletion.${step}.message`),
      confirmLabel: t(`deletion.${step}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteAccount.mutateAsync({ body: { shouldDeletePosts, forfeitedCents } }).catch(() => null);
    if (result) showToast(t(result.isDeleted ? 'deletion.deleted' : 'deletion.refundStarted'));
  }

  return (
    <>
      <ScrollBody>
        <PageTitle title={t('deletion.title')} subtitle={t('deletion.subtitle')} />
        <DeletionPreparations preview={preview} />
        <DeletionEffects preview={preview} />
        {(postCount > 0 || balanceCents > 0) && <SectionHeading title={t('deletion.choices')} />}
        {postCount > 0 && (
          <ChoiceRow
            role="checkbox"
            title={t('deletion.deletePosts', { count: postCount })}
            subtitle={t('deletion.deletePostsHint')}
            isSelected={shouldDeletePosts}
            onPress={() => setShouldDeletePosts(!shouldDeletePosts)}
          />
        )}
        {balanceCents > 0 && (
          <ChoiceRow
            role="checkbox"
            title={t('deletion.forfeit', { amount: formatMoney(balanceCents) })}
            subtitle={t('deletion.forfeitHint')}
            isSelected={isBalanceSettled}
            onPress={() => setForfeitedCents(isBalanceSettled ? 0 : balanceCents)}
          />
        )}
      </ScrollBody>
      <BottomBar>
        <Button
          variant="accent"
          label={t(`deletion.${step}.button`, { amount: formatMoney(refundableCents) })}
          isDisabled={blockers.length > 0 || (step === 'delete' && !isBalanceSettled)}
          isLoading={deleteAccount.isPending}
          onPress={confirmStep}
        />
      </BottomBar>
    </>
  );
}
