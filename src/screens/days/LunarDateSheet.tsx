import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/form/SwitchRow';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { describeDate, formatLunarDay, formatLunarMonth } from '@/features/days/labels';
import type { LunarMonthDay } from '@/features/days/lunarCalendar';
import { getNextLunarDate } from '@/features/days/occurrences';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { ChoiceGroupProps } from './ChipGroup';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const DAYS = Array.from({ length: 30 }, (_, index) => index + 1);

interface LunarDateSheetProps {
  initialValue: LunarMonthDay;
  now: Date;
  onSelect(value: LunarMonthDay): void;
  onClose(): void;
}

export function LunarDateSheet({ initialValue, now, onSelect, onClose }: LunarDateSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [value, setValue] = useState(initialValue);

  const confirmValue = () => {
    onClose();
    // An unchanged value keeps the stored date, and with it the year that the user entered.
    if (value !== initialValue) onSelect(value);
  };

  return (
    <BottomSheet
      title={t('days.lunarMonthAndDay')}
      onClose={onClose}
      footer={
        <>
          <Text aria-live="polite" color="onSurfaceVariant" align="center" style={styles.nextDate}>
            {t('days.nextOn', { date: describeDate(getNextLunarDate(value, now), now, false) })}
          </Text>
          <Button label={t('common.done')} onPress={confirmValue} />
        </>
      }
    >
      <NumberGrid
        label={t('days.month')}
        values={MONTHS}
        selectedValue={value.month}
        getLabel={formatLunarMonth}
        onSelect={(month) => setValue({ ...value, month })}
      />
      <NumberGrid
        label={t('days.day')}
        values={DAYS}
        selectedValue={value.day}
        getLabel={formatLunarDay}
        onSelect={(day) => setValue({ ...value, day })}
      />
      <SwitchRow
        title={t('days.leapMonth')}
        subtitle={t('days.leapMonthHint')}
        isOn={value.isLeapMonth}
        onChange={(isLeapMonth) => setValue({ ...value, isLeapMonth })}
      />
    </BottomSheet>
  );
}

function NumberGrid({ label, values, selectedValue, getLabel, onSelect }: ChoiceGroupProps<number>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="overline" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={styles.grid}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.cell, value === selectedValue && styles.selectedCell]}
          >
            <Text
              variant="label"
              color={value === selectedValue ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={1.3}
            >
              {getLabel(value)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  cell: {
    width: '16.66%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  selectedCell: { backgroundColor: colors.primary },
  nextDate: { marginBottom: spacing.sm },
}));
