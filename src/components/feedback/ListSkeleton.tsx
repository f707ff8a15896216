import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

const ROW_OPACITIES = [1, 0.8, 0.55, 0.3];

/** The outline of a list whose first page is loading. */
export function ListSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  picture: { width: 48, height: 48, borderRadius: radii.field, backgroundColor: colors.surfaceVariant },
  lines: { flex: 1, gap: spacing.md },
  line: { width: '85%', height: 12, borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  shortLine: { width: '40%' },
}));
