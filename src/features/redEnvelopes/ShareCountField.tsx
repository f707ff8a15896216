import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

interface ShareCountFieldProps {
  value: number;
  maxValue: number;
  onChange(value: number): void;
}

export function ShareCountField({ value, maxValue, onChange }: ShareCountFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label">{t('money.envelope.shares')}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {value > 1 ? t('money.envelope.randomShares') : t('money.envelope.singleShare')}
        </Text>
      </View>
      <IconButton
        icon="remove-circle-outline"
        label={t('money.envelope.fewerShares')}
        color="primary"
        size={28}
        isDisabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="title" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={t('money.envelope.moreShares')}
        color="primary"
        size={28}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
  value: { minWidth: 32 },
});
