import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { RED_ENVELOPE_COLORS as COLORS } from '@/theme/moneyColors';

type GoldButtonProps = Pick<
  ButtonProps,
  'label' | 'accessibilityLabel' | 'isLoading' | 'isDisabled' | 'onPress' | 'style'
>;

/** A button for red backgrounds, in either theme. */
export function GoldButton({ label, accessibilityLabel, isLoading, isDisabled, onPress, style }: GoldButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, style]}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <ActivityIndicator color={COLORS.onGold} />
      ) : (
        <Text variant="button" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 76,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: COLORS.gold,
  },
  label: { color: COLORS.onGold },
});
