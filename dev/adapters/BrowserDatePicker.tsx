import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { Text, View } from 'react-native';

import { type DatePickerProps, useDatePickerStyles } from '@/services/NativeDatePicker';
import { fonts, useAppTheme } from '@/theme';

export function BrowserDatePicker({ mode, label, value, onChange, minimumDate, maximumDate }: DatePickerProps) {
  const styles = useDatePickerStyles();
  const theme = useAppTheme();
  const formatInput = (date?: Date) => date && format(date, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm");
  return (
    <View style={styles.field}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <View style={styles.valueButton}>
        <input
          aria-label={label}
          type={mode === 'date' ? 'date' : 'datetime-local'}
          value={formatInput(value)}
          min={formatInput(minimumDate)}
          max={formatInput(maximumDate)}
          onChange={(event) => {
            const date = parseISO(event.target.value);
            if (isValid(date)) onChange(date);
          }}
          style={{
            border: 0,
            background: 'none',
            font: `15px ${fonts.sansMedium}`,
            color: theme.colors.primary,
            colorScheme: theme.dark ? 'dark' : 'light',
          }}
        />
      </View>
    </View>
  );
}
