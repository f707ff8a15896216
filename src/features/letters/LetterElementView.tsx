import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HandwritingElement, LetterBody, MediaInfo, PhotoElement } from '@/api/generated/types.gen';
import { PhotoFrame } from '@/components/artwork/PhotoFrame';
import { Touchable } from '@/components/Touchable';
import { HandwritingView } from '@/features/handwriting/HandwritingView';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { MediaImage } from '@/features/media/MediaImage';
import { VideoPlayer } from '@/features/media/VideoPlayer';
import { StickerImage } from '@/features/stationery/StickerImage';
import { clamp } from '@/lib/numbers';

import { RichTextView } from './RichTextView';

const TILT_DEGREES = 1.2;
// Beyond these, a panorama or a screenshot is cropped on the sheet. The viewer shows all of it.
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
const MAX_PHOTO_ASPECT_RATIO = 5 / 2;

interface LetterElementViewProps {
  element: LetterBody['elements'][number];
  index: number;
  letterMedia: MediaInfo[];
  isReplaying: boolean;
  revealedHeight: number;
  onPhotoPress(elementId: string): void;
}

export function LetterElementView({ element, index, letterMedia, onPhotoPress, ...replay }: LetterElementViewProps) {
  const tiltDegrees = index % 2 === 0 ? -TILT_DEGREES : TILT_DEGREES;
  if (element.kind === 'text') return <RichTextView richText={element.richText} />;
  if (element.kind === 'sticker') {
    return (
      <View style={[styles.sticker, { transform: [{ rotate: `${tiltDegrees * 4}deg` }] }]}>
        <StickerImage sticker={element.sticker} size={96} />
      </View>
    );
  }

  const media = letterMedia.find(({ key }) => key === element.mediaKey);
  if (!media) return null;
  switch (element.kind) {
    case 'photo':
      return <Photo element={element} media={media} tiltDegrees={tiltDegrees} onPress={onPhotoPress} />;
    case 'audio':
      return <AudioPlayer media={media} />;
    case 'video':
      return (
        <PhotoFrame>
          <VideoPlayer media={media} />
        </PhotoFrame>
      );
    case 'handwriting':
      return <Handwriting element={element} media={media} {...replay} />;
  }
}

interface PhotoProps {
  element: PhotoElement;
  media: MediaInfo;
  tiltDegrees: number;
  onPress(elementId: string): void;
}

function Photo({ element, media, tiltDegrees, onPress }: PhotoProps) {
  const { t } = useTranslation();
  const naturalRatio = media.width && media.height ? media.width / media.height : 1;
  const aspectRatio = clamp(naturalRatio, MIN_PHOTO_ASPECT_RATIO, MAX_PHOTO_ASPECT_RATIO);
  const label = element.caption || t('letter.photos.photo');
  return (
    <Touchable aria-label={label} onPress={() => onPress(element.id)}>
      <PhotoFrame caption={element.caption} tiltDegrees={tiltDegrees}>
        <MediaImage mediaKey={media.key} variant="full" accessibilityLabel={label} style={{ aspectRatio }} />
      </PhotoFrame>
    </Touchable>
  );
}

interface HandwritingProps extends Pick<LetterElementViewProps, 'isReplaying' | 'revealedHeight'> {
  element: HandwritingElement;
  media: MediaInfo;
}

function Handwriting({ element, media, isReplaying, revealedHeight }: HandwritingProps) {
  const [top, setTop] = useState(Infinity);
  const isWaiting = isReplaying && top > revealedHeight;
  return (
    <View onLayout={(event) => setTop(event.nativeEvent.layout.y)} style={isWaiting && styles.hidden}>
      <HandwritingView element={element} media={media} isReplaying={isReplaying && !isWaiting} />
    </View>
  );
}

const styles = StyleSheet.create({ sticker: { alignSelf: 'center' }, hidden: { opacity: 0 } });
