import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, useAppTheme } from '@/theme';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isExpanded?: boolean;
  isBusy?: boolean;
}

export function ToolButton({ icon, label, onPress, isExpanded, isBusy }: ToolButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.icon, isExpanded && { backgroundColor: colors.primaryContainer }]}>
        {isBusy ? <ActivityIndicator color={colors.primary} /> : <Icon name={icon} size={24} color="primary" />}
      </View>
      <Text variant="tabLabel" color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 48, alignItems: 'center' },
  icon: { width: 44, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
