import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';
import { fonts } from '@/theme';

export function StepCountText({ stepCount, isOwn }: { stepCount: number; isOwn: boolean }) {
  return (
    <Text variant="heading" color={isOwn ? 'primary' : 'onSurface'} style={styles.count}>
      {formatNumber(stepCount)}
    </Text>
  );
}

const styles = StyleSheet.create({ count: { fontFamily: fonts.serif, paddingTop: 4 } });
