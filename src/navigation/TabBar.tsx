import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsModerator } from '@/features/moderation/queries';
import { createThemedStyles, radii, spacing } from '@/theme';

const TABS = [
  { routeName: 'index', labelKey: 'mailbox', icon: 'mail' },
  { routeName: 'explore', labelKey: 'explore', icon: 'compass' },
  { routeName: 'days', labelKey: 'days', icon: 'calendar-clear' },
  { routeName: 'me', labelKey: 'me', icon: 'person' },
] as const;
const MODERATOR_TAB = { routeName: 'moderator', labelKey: 'moderator', icon: 'shield-checkmark' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isModerator = useIsModerator();

  const tabs = [...TABS, ...(isModerator ? [MODERATOR_TAB] : [])].map(({ routeName, labelKey, icon }) => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'onSurfaceVariant';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={20} color={color} />
        </View>
        <Text variant="tabLabel" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
          {t(`common.tabs.${labelKey}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {tabs.slice(0, 2)}
      <Touchable aria-label={t('common.tabs.write')} onPress={() => router.push('/compose')} style={styles.tab}>
        <View style={styles.writeButton}>
          <Icon name="create-outline" size={24} color="onPrimary" />
        </View>
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: { width: 46, height: 29, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  writeButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    paddingBottom: 2,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
