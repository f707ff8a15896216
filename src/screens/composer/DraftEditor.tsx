import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type KeyboardAwareScrollViewRef, KeyboardController } from 'react-native-keyboard-controller';

import type { DraftContent, Recipient } from '@/api/generated/types.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { KeyboardScrollView } from '@/components/layout/KeyboardScrollView';
import { getScheduleError } from '@/features/composer/schedule';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { useDraftField } from '@/features/drafts/hooks';
import { isBlank } from '@/features/drafts/localDraft';
import { useRequirePrintOrder } from '@/features/goods/useRequirePrintOrder';
import { PaperSurface } from '@/features/stationery/PaperSurface';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { spacing } from '@/theme';

import { ComposerToolbar } from './ComposerToolbar';
import { ComposerTopBar } from './ComposerTopBar';
import { DraftNotices } from './DraftNotices';
import { ElementList } from './elements/ElementList';
import { OpenLetterSheet } from './OpenLetterSheet';
import { PaperHeader } from './PaperHeader';
import { RecipientSheet } from './RecipientSheet';
import { ScheduleSheet } from './ScheduleSheet';
import { StationerySheet } from './StationerySheet';
import { useScheduleOptions } from './useScheduleOptions';
import { useTextEditors } from './useTextEditors';

interface DraftEditorProps {
  draftId: string;
  onSend(content: DraftContent): void;
}

export function DraftEditor({ draftId, onSend }: DraftEditorProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const { clock } = useDeviceAdapters();
  const paper = useDraftField(draftId, 'paper') ?? 'cream';
  const textEditors = useTextEditors();
  const { maxYears } = useScheduleOptions(draftId);
  const requirePrintOrder = useRequirePrintOrder(draftId);
  const [openSheet, setOpenSheet] = useState<'recipient' | 'schedule' | 'stationery' | 'openLetter' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // The offset leaves out the paper's header, which keeps the lines above the attachment in view.
  const scrollToAttachment = useCallback((offsetY: number) => scrollRef.current?.scrollTo({ y: offsetY }), []);

  const finishRecipientChoice = ({ kind }: Recipient) => {
    const hasSendTime = Boolean(selectDraft(store.getState(), draftId)?.content.sendAt);
    setOpenSheet(kind === 'self' && !hasSendTime ? 'schedule' : null);
  };

  const sendContent = (content: DraftContent) => {
    void KeyboardController.dismiss();
    if (requirePrintOrder()) onSend(content);
  };

  const validateAndSend = () => {
    const draft = selectDraft(store.getState(), draftId);
    if (!draft) return;
    const { recipient, sendAt } = draft.content;
    if (isBlank(draft)) {
      showToast(t('errors.empty_letter'), 'error');
    } else if (!recipient) {
      setOpenSheet('recipient');
    } else if (sendAt && getScheduleError(new Date(sendAt), clock.now(), maxYears)) {
      setOpenSheet('schedule');
    } else if (recipient.kind === 'open') {
      setOpenSheet('openLetter');
    } else {
      sendContent(draft.content);
    }
  };

  return (
    <>
      <ComposerTopBar draftId={draftId} onSend={validateAndSend} />
      <DraftNotices draftId={draftId} />
      <KeyboardScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.scrollContent}
      >
        <PaperSurface paper={paper} style={styles.paper}>
          <PaperHeader
            draftId={draftId}
            onChooseRecipient={() => setOpenSheet('recipient')}
            onChooseStamp={() => setOpenSheet('stationery')}
          />
          <ElementList draftId={draftId} registry={textEditors.registry} onAttachmentAdded={scrollToAttachment} />
        </PaperSurface>
      </KeyboardScrollView>
      <ComposerToolbar draftId={draftId} textEditors={textEditors} />
      {openSheet === 'recipient' && (
        <RecipientSheet draftId={draftId} onSelected={finishRecipientChoice} onClose={closeSheet} />
      )}
      {openSheet === 'openLetter' && <OpenLetterSheet draftId={draftId} onConfirm={sendContent} onClose={closeSheet} />}
      {openSheet === 'schedule' && <ScheduleSheet draftId={draftId} onClose={closeSheet} />}
      {openSheet === 'stationery' && <StationerySheet draftId={draftId} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, paddingTop: 2, paddingHorizontal: 14, paddingBottom: spacing.gutter },
  paper: { flexGrow: 1, paddingHorizontal: 24, paddingTop: spacing.lg, paddingBottom: spacing.lg },
});
