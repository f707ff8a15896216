import { useTranslation } from 'react-i18next';

import type { PostSummary } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import type { SheetAction } from '@/components/layout/ActionSheet';
import { goBack } from '@/lib/navigation';

import { useCuratePost, useIsModerator, useUncuratePost, useWithdrawHistoricalLetter } from './queries';

/** Returns a moderator's actions for the menu of a post, and none for other users. */
export function useCurationActions(post: PostSummary): SheetAction[] {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const curatePost = useCuratePost();
  const uncuratePost = useUncuratePost();
  const withdrawHistoricalLetter = useWithdrawHistoricalLetter();
  if (!useIsModerator()) return [];

  const request = { path: { post_id: post.id } };
  const curationAction: SheetAction = post.isCurated
    ? {
        label: t('moderation.uncurate'),
        icon: 'ribbon',
        onPress: () => uncuratePost.mutate(request, { onSuccess: () => showToast(t('moderation.uncurated')) }),
      }
    : {
        label: t('moderation.curate'),
        icon: 'ribbon-outline',
        onPress: () => curatePost.mutate(request, { onSuccess: () => showToast(t('moderation.curated')) }),
      };
  if (post.kind !== 'historical') return [curationAction];

  const confirmWithdrawal = async () => {
    const isConfirmed = await confirm({
      title: t('gallery.withdrawTitle'),
      message: t('moderation.historical.withdrawMessage'),
      confirmLabel: t('gallery.withdrawButton'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawHistoricalLetter.mutate(request, { onSuccess: goBack });
  };
  return [curationAction, { label: t('gallery.withdraw'), icon: 'eye-off-outline', onPress: confirmWithdrawal }];
}
