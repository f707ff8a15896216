import { ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Underlined text tabs. They scroll sideways when large text makes them wider than the screen. */
export function TabStrip<Value extends string>({ tabs, selectedValue, onSelect }: TabStripProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={isSelected}
              hitSlop={{ left: 12, right: 12 }}
              onPress={() => onSelect(value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="control" color={isSelected ? 'primary' : 'onSurfaceVariant'} maxFontSizeMultiplier={1.5}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  tabs: { gap: 24 },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderBottomWidth: 2, borderBottomColor: 'transparent' },
  selectedTab: { borderBottomColor: colors.primary },
}));
