import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomMessageView } from '@/api/generated/types.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { useConfirmBlock } from '@/features/friends/useConfirmBlock';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { useUserId } from '@/features/session/useUserId';

/** Returns a function that opens a message's menu, and the sheets to render. */
export function useMessageOptions() {
  const { t } = useTranslation();
  const userId = useUserId();
  const showToast = useToast();
  const confirmBlock = useConfirmBlock();
  const [message, setMessage] = useState<RoomMessageView | null>(null);
  const [reportedId, setReportedId] = useState<string | null>(null);

  const listActions = ({ id, author, text }: RoomMessageView): SheetAction[] => {
    const copyText = () => setStringAsync(text).then(() => showToast(t('common.copied')));
    const copyAction: SheetAction = { label: t('common.copy'), icon: 'copy-outline', onPress: copyText };
    if (author.id === userId) return [copyAction];
    return [
      copyAction,
      { label: t('rooms.report'), icon: 'flag-outline', onPress: () => setReportedId(id) },
      { label: t('friends.block'), icon: 'ban-outline', isDestructive: true, onPress: () => confirmBlock(author) },
    ];
  };

  const optionSheets = (
    <>
      {message && (
        <ActionSheet title={t('rooms.message')} actions={listActions(message)} onClose={() => setMessage(null)} />
      )}
      {reportedId && <ReportSheet targetType="roomMessage" targetId={reportedId} onClose={() => setReportedId(null)} />}
    </>
  );
  return { showOptions: setMessage, optionSheets };
}
