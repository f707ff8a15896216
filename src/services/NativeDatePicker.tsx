import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, View } from 'react-native';

import { getCurrentLanguage } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { createThemedStyles, radii, spacing, textStyles, useAppTheme } from '@/theme';

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  label: string;
  value: Date;
  onChange(value: Date): void;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** A labelled field that opens the system's date picker. */
export function NativeDatePicker(props: DatePickerProps) {
  const styles = useDatePickerStyles();
  return (
    <View style={styles.field}>
      <Text style={styles.label}>{props.label}</Text>
      {Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />}
    </View>
  );
}

function IosPicker({ label, onChange, ...pickerProps }: DatePickerProps) {
  const theme = useAppTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale={getCurrentLanguage() === 'zh' ? 'zh-Hans' : undefined}
      accentColor={theme.colors.primary}
      themeVariant={theme.dark ? 'dark' : 'light'}
      onChange={(event, date) => event.type === 'set' && date && onChange(date)}
    />
  );
}

/** Android has separate dialogs for the date and the time. Each keeps the other part of `value`. */
function AndroidPicker({ mode, label, value, onChange, minimumDate, maximumDate }: DatePickerProps) {
  const styles = useDatePickerStyles();
  const dialogModes = mode === 'date' ? (['date'] as const) : (['date', 'time'] as const);
  return (
    <View style={styles.values}>
      {dialogModes.map((dialogMode) => {
        const text = formatDate(value, dialogMode === 'date' ? 'shortDate' : 'time');
        const openDialog = () =>
          DateTimePickerAndroid.open({
            mode: dialogMode,
            value,
            minimumDate,
            maximumDate,
            is24Hour: true,
            onChange: (event, date) => event.type === 'set' && date && onChange(date),
          });
        return (
          <Pressable
            key={dialogMode}
            role="button"
            aria-label={`${label}, ${text}`}
            onPress={openDialog}
            style={({ pressed }) => [styles.valueButton, pressed && styles.pressed]}
          >
            <Text style={styles.value}>{text}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export const useDatePickerStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: 58,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  label: { ...textStyles.control, color: colors.onSurfaceVariant },
  values: { flexDirection: 'row', gap: spacing.xs },
  valueButton: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: 8,
    backgroundColor: colors.primaryContainer,
  },
  pressed: { opacity: 0.65 },
  value: { ...textStyles.label, color: colors.primary },
}));
