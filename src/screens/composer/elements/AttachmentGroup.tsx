import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LETTER_PHOTOS } from '@/api/generated/limits';
import { FieldMessage } from '@/components/form/FieldMessage';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { type DraftElement, isMediaElement } from '@/features/drafts/elements';
import { countPhotos } from '@/features/drafts/letterLimits';
import { HandwritingView } from '@/features/handwriting/HandwritingView';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { VideoPlayer } from '@/features/media/VideoPlayer';
import { StickerImage } from '@/features/stationery/StickerImage';
import { useAppSelector } from '@/hooks/useAppStore';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { EditablePhoto } from './EditablePhoto';
import { RemovableElement } from './RemovableElement';

const STICKER_SIZE = 84;

/** One element other than text, or a run of photos or stickers. */
export function AttachmentGroup({ draftId, elements }: { draftId: string; elements: DraftElement[] }) {
  const hasPhotos = elements[0]?.kind === 'photo';
  return (
    <View style={styles.container}>
      <View style={styles.group}>
        {elements.map((element) => (
          <Attachment key={element.id} draftId={draftId} element={element} isAlone={elements.length === 1} />
        ))}
      </View>
      {hasPhotos && <PhotoCount draftId={draftId} />}
    </View>
  );
}

function Attachment({ draftId, element, isAlone }: { draftId: string; element: DraftElement; isAlone: boolean }) {
  const media = useAppSelector((state) =>
    isMediaElement(element) ? selectDraft(state, draftId)?.media[element.mediaKey] : undefined,
  );
  const isPaired = element.kind === 'photo' && !isAlone;
  return (
    <RemovableElement draftId={draftId} element={element} style={isPaired ? styles.pairedPhoto : styles[element.kind]}>
      {element.kind === 'sticker' && <StickerImage sticker={element.sticker} size={STICKER_SIZE} />}
      {element.kind === 'handwriting' && <HandwritingView element={element} />}
      {element.kind === 'audio' && media && <AudioPlayer media={media.info} />}
      {element.kind === 'video' && media && <VideoPlayer media={media.info} />}
      {element.kind === 'photo' && (
        <EditablePhoto draftId={draftId} element={element} media={isAlone ? media?.info : undefined} />
      )}
      <FieldMessage error={media?.refusal} />
    </RemovableElement>
  );
}

function PhotoCount({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const count = useAppSelector((state) => countPhotos(selectDraft(state, draftId)?.content.elements ?? []));
  return <FieldMessage hint={t('composer.photoCount', { count, limit: MAX_LETTER_PHOTOS })} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '3%', rowGap: 10 },
  text: {},
  photo: { width: '100%' },
  pairedPhoto: { width: '48.4%' },
  audio: { width: '100%', paddingRight: MIN_TOUCH_SIZE },
  video: { width: '100%' },
  handwriting: { width: '100%', minHeight: MIN_TOUCH_SIZE },
  sticker: { paddingTop: spacing.md, paddingRight: spacing.lg },
});
