import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { LetterSummary } from '@/api/generated/types.gen';
import type { SheetAction } from '@/components/layout/ActionSheet';

import { usePublication } from './queries';
import { useWithdrawAction } from './useWithdrawAction';

/** Returns the gallery's actions for the menu of a letter in the caller's Mailbox. */
export function usePublicationActions(letter: LetterSummary): SheetAction[] {
  const { t } = useTranslation();
  const { data: publication } = usePublication(letter.id, letter.deliveredAt !== null);
  const createWithdrawAction = useWithdrawAction();
  const postId = publication?.postId;

  if (postId) {
    return [
      { label: t('gallery.viewPost'), icon: 'compass-outline', onPress: () => router.push(`/posts/${postId}`) },
      createWithdrawAction(postId, letter.isSent ? 'withdraw' : 'takeDown'),
    ];
  }
  if (!publication?.canPublish) return [];
  return [
    {
      label: t('gallery.publish'),
      description: t('gallery.publishHint'),
      icon: 'compass-outline',
      onPress: () => router.push(`/publish/${letter.id}`),
    },
  ];
}
