import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MediaInfo } from '@/api/generated/types.gen';
import { PhotoFrame } from '@/components/artwork/PhotoFrame';
import { Touchable } from '@/components/Touchable';
import { PhotoViewer } from '@/features/letters/PhotoViewer';
import { MediaImage } from '@/features/media/MediaImage';
import { clamp } from '@/lib/numbers';
import { spacing } from '@/theme';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export function TimelinePhoto({ photo: { key, width, height }, caption }: { photo: MediaInfo; caption: string }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = clamp(width && height ? width / height : 1, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const label = caption || t('intimate.entry.photo');
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsViewerOpen(true)} style={styles.frame}>
        <PhotoFrame caption={caption} tiltDegrees={1.2}>
          <MediaImage mediaKey={key} variant="thumbnail" accessibilityLabel={label} style={{ aspectRatio }} />
        </PhotoFrame>
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[{ id: key, kind: 'photo', mediaKey: key, caption }]}
          initialPhotoId={key}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { width: '82%', marginVertical: spacing.xs } });
