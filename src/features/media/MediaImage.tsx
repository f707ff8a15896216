import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/theme';

import type { MediaVariant } from './localMedia';
import { useMediaUri } from './useMediaUri';

const FADE_DURATION_MS = 150;

interface MediaImageProps {
  /** A local or server key. For a video on the server, `thumbnail` is its poster. */
  mediaKey: string;
  variant: MediaVariant;
  style?: StyleProp<ViewStyle>;
  /** Omit it for a decorative picture. */
  accessibilityLabel?: string;
  contentFit?: ImageContentFit;
  /** Replaces the default look while the picture is loading or unavailable. */
  placeholder?: ReactNode;
}

export function MediaImage({
  mediaKey,
  variant,
  style,
  accessibilityLabel,
  contentFit = 'cover',
  placeholder,
}: MediaImageProps) {
  const styles = useStyles();
  const { data: uri, isError } = useMediaUri({ key: mediaKey, kind: 'image' }, variant);
  const cacheKey = `${mediaKey}-${variant}`;
  return (
    <View aria-hidden={!accessibilityLabel} style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri, cacheKey }}
          recyclingKey={cacheKey}
          // The file is on disk already, in a directory that sign-out deletes.
          cachePolicy="memory"
          contentFit={contentFit}
          transition={FADE_DURATION_MS}
          accessible={Boolean(accessibilityLabel)}
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (placeholder ?? (
          <View style={styles.placeholder}>
            {isError && <Icon name="cloud-offline-outline" color="onSurfaceVariant" />}
          </View>
        ))
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
}));
