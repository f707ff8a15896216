import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { WalkArtwork } from '@/features/steps/WalkArtwork';
import { spacing } from '@/theme';

const POINTS = [
  { key: 'readOnly', icon: 'footsteps-outline' },
  { key: 'shared', icon: 'people-outline' },
  { key: 'stored', icon: 'sync-outline' },
] as const;

/** Says what is read, who sees it and what is kept. */
export function StepExplanation({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.explanation}>
      <WalkArtwork />
      <Text role="heading" variant="display" color="primary">
        {title}
      </Text>
      {POINTS.map(({ key, icon }) => (
        <View key={key} style={styles.point}>
          <Icon name={icon} color="primary" />
          <View style={styles.labels}>
            <Text variant="label">{t(`steps.${key}`)}</Text>
            <Text color="onSurfaceVariant">{t(`steps.${key}Detail`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.gutter, paddingTop: spacing.md },
  point: { flexDirection: 'row', gap: 14 },
  labels: { flex: 1, gap: 2 },
});
