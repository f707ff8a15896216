import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export interface ChoiceGroupProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function ChipGroup<Value extends string | number>(props: ChoiceGroupProps<Value>) {
  const { label, values, selectedValue, getLabel, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="control" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
