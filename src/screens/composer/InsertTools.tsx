import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LETTER_AUDIO_SECONDS, MAX_LETTER_PHOTOS, MAX_LETTER_VIDEO_SECONDS } from '@/api/generated/limits';
import { useToast } from '@/components/feedback/ToastProvider';
import { HandwritingPad } from '@/features/handwriting/HandwritingPad';
import { MediaSourceSheet } from '@/features/media/MediaSourceSheet';
import { usePickPhotos, usePickVideo } from '@/features/media/usePickMedia';
import { VoiceRecorderSheet } from '@/features/media/VoiceRecorderSheet';
import type { MediaSource } from '@/services/mediaPicker';

import { StickerSheet } from './StickerSheet';
import { ToolButton } from './ToolButton';
import { useAddElements } from './useAddElements';

type LimitedKind = 'photo' | 'audio' | 'video';

interface InsertToolsProps {
  draftId: string;
  anchorId: string | null;
  onAdded(elementId: string): void;
}

export function InsertTools({ draftId, anchorId, onAdded }: InsertToolsProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { getCapacity, addPhotos, addRecording, addHandwriting, addSticker } = useAddElements(
    draftId,
    anchorId,
    onAdded,
  );
  const { pickPhotos, isPreparing: isPreparingPhotos } = usePickPhotos();
  const { pickVideo, isPreparing: isPreparingVideo } = usePickVideo();
  const [openTool, setOpenTool] = useState<LimitedKind | 'handwriting' | 'sticker' | null>(null);
  const closeTool = () => setOpenTool(null);

  const openLimitedTool = (kind: LimitedKind) => {
    if (getCapacity()[kind] > 0) return setOpenTool(kind);
    const messages = {
      photo: t('errors.too_many_photos', { limit: MAX_LETTER_PHOTOS }),
      audio: t('composer.noRoom.audio', { limit: MAX_LETTER_AUDIO_SECONDS }),
      video: t('composer.noRoom.video', { limit: MAX_LETTER_VIDEO_SECONDS }),
    };
    showToast(messages[kind], 'error');
  };
  const choosePhotos = async (source: MediaSource) => addPhotos(await pickPhotos(source, getCapacity().photo));
  const chooseVideo = async (source: MediaSource) => {
    const video = await pickVideo(source, getCapacity().video);
    if (video) addRecording('video', video);
  };

  return (
    <>
      <ToolButton
        icon="brush-outline"
        label={t('composer.tools.handwrite')}
        onPress={() => setOpenTool('handwriting')}
      />
      <ToolButton
        icon="image-outline"
        label={t('composer.tools.photo')}
        isBusy={isPreparingPhotos}
        onPress={() => openLimitedTool('photo')}
      />
      <ToolButton icon="mic-outline" label={t('composer.tools.voice')} onPress={() => openLimitedTool('audio')} />
      <ToolButton
        icon="videocam-outline"
        label={t('composer.tools.video')}
        isBusy={isPreparingVideo}
        onPress={() => openLimitedTool('video')}
      />
      <ToolButton icon="happy-outline" label={t('composer.tools.sticker')} onPress={() => setOpenTool('sticker')} />

      {openTool === 'handwriting' && (
        <HandwritingPad
          onClose={closeTool}
          onSave={(media, drawing) => {
            closeTool();
            addHandwriting(media, drawing);
          }}
        />
      )}
      {openTool === 'photo' && <MediaSourceSheet kind="photo" onSelect={choosePhotos} onClose={closeTool} />}
      {openTool === 'audio' && (
        <VoiceRecorderSheet
          maxSeconds={getCapacity().audio}
          onClose={closeTool}
          onSave={(media) => {
            closeTool();
            addRecording('audio', media);
          }}
        />
      )}
      {openTool === 'video' && <MediaSourceSheet kind="video" onSelect={chooseVideo} onClose={closeTool} />}
      {openTool === 'sticker' && <StickerSheet onSelect={addSticker} onClose={closeTool} />}
    </>
  );
}
