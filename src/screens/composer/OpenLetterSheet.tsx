import { useTranslation } from 'react-i18next';

import type { DraftContent } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { getDraftBody } from '@/features/drafts/localDraft';
import { PostPreview } from '@/features/gallery/PostPreview';
import { useAppSelector } from '@/hooks/useAppStore';

interface OpenLetterSheetProps {
  draftId: string;
  onConfirm(content: DraftContent): void;
  onClose(): void;
}

/** Shows the post that sending an open letter will create. It calls `onClose` before `onConfirm`. */
export function OpenLetterSheet({ draftId, onConfirm, onClose }: OpenLetterSheetProps) {
  const { t } = useTranslation();
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  if (!draft) return null;
  const { sendAt } = draft.content;

  const confirmPublication = () => {
    onClose();
    onConfirm(draft.content);
  };

  return (
    <BottomSheet
      title={t('gallery.publish')}
      onClose={onClose}
      footer={
        <Button
          label={sendAt ? t('gallery.scheduleButton') : t('gallery.publishButton')}
          onPress={confirmPublication}
        />
      }
    >
      <Banner icon="earth-outline" message={t('gallery.openLetterNotice')} />
      <PostPreview
        content={{
          kind: 'openLetter',
          title: '',
          note: '',
          body: getDraftBody(draft),
        }}
        publishAt={sendAt}
      />
    </BottomSheet>
  );
}
