import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" color="onSurfaceVariant" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 24, marginBottom: spacing.xs } });
