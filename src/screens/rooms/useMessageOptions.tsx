import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomMessageView } from '@/api/generated/types.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useUserId } from '@/features/session/useUserId';

/** Returns a function that opens a message's menu, and the sheets to render. */
export function useMessageOptions() {
  const { t } = useTranslation();
  const userId = useUserId();
  const showToast = useToast();
  const [message, setMessage] = useState<RoomMessageView | null>(null);
  const { createReportAction, createBlockAction, reportSheet } = useSafetyActions();

  const listActions = ({ id, author, text }: RoomMessageView): SheetAction[] => {
    const copyText = () => setStringAsync(text).then(() => showToast(t('common.copied')));
    const copyAction: SheetAction = { label: t('common.copy'), icon: 'copy-outline', onPress: copyText };
    if (author.id === userId) return [copyAction];
    return [copyAction, createReportAction({ targetType: 'roomMessage', targetId: id }), createBlockAction(author)];
  };

  const optionSheets = (
    <>
      {message && (
        <ActionSheet title={t('rooms.message')} actions={listActions(message)} onClose={() => setMessage(null)} />
      )}
      {reportSheet}
    </>
  );
  return { showOptions: setMessage, optionSheets };
}
