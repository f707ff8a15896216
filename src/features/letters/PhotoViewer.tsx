import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoElement } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/Text';
import { MediaImage } from '@/features/media/MediaImage';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { darkTheme, spacing } from '@/theme';

import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photos: PhotoElement[];
  initialPhotoId: string;
  onClose(): void;
}

/** Shows a letter's photos over the whole screen while it is mounted. */
export function PhotoViewer({ photos, initialPhotoId, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(() => photos.findIndex((photo) => photo.id === initialPhotoId));
  const photo = photos[index];
  const hasSeveralPhotos = photos.length > 1;

  useAndroidBack(onClose);

  const moveIndex = (step: number) => setIndex((index + step + photos.length) % photos.length);

  if (!photo) return null;
  return (
    <Portal>
      <ThemeProvider theme={darkTheme}>
        <StatusBar style="light" />
        <View role="dialog" aria-modal style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
          <TopBar
            isModal
            title={hasSeveralPhotos ? t('letter.photos.position', { position: index + 1, total: photos.length }) : ''}
            onBack={onClose}
          />
          <ZoomableView key={photo.id} onSwipeSideways={moveIndex} onSwipeDown={onClose}>
            <MediaImage
              mediaKey={photo.mediaKey}
              variant="full"
              contentFit="contain"
              accessibilityLabel={photo.caption || t('letter.photos.photo')}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
          <View style={styles.footer}>
            {hasSeveralPhotos && (
              <IconButton icon="chevron-back" label={t('letter.photos.previous')} onPress={() => moveIndex(-1)} />
            )}
            <Text variant="script" align="center" maxFontSizeMultiplier={1.3} style={styles.caption}>
              {photo.caption}
            </Text>
            {hasSeveralPhotos && (
              <IconButton icon="chevron-forward" label={t('letter.photos.next')} onPress={() => moveIndex(1)} />
            )}
          </View>
        </View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { ...StyleSheet.absoluteFillObject, backgroundColor: darkTheme.colors.background },
  footer: { minHeight: 76, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  caption: { flex: 1 },
});
