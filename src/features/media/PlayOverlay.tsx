import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinutesAndSeconds } from '@/lib/duration';
import { darkTheme, lightTheme, radii, shadows, spacing } from '@/theme';

const BUTTON_SIZE = 60;

// The controls lie on a picture, so their colours are the same in both themes.
const { colors } = lightTheme;

interface PlayOverlayProps {
  durationSeconds: number | null;
  isLoading?: boolean;
  onPress(): void;
}

export function PlayOverlay({ durationSeconds, isLoading, onPress }: PlayOverlayProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('media.playVideo')}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.button}>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Ionicons aria-hidden name="play" size={26} color={colors.primary} style={styles.icon} />
        )}
      </View>
      {durationSeconds ? (
        <Text variant="caption" style={styles.duration}>
          {formatMinutesAndSeconds(durationSeconds)}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  icon: { marginLeft: spacing.xs },
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radii.field,
    color: colors.onPrimary,
    backgroundColor: darkTheme.colors.backdrop,
  },
});
