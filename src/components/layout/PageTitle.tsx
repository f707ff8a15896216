import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** A large left-aligned title over a grey subtitle. It has no gutters of its own. */
export function PageTitle({ title, subtitle, actions }: PageTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text role="heading" variant="display" color="primary">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.md },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
