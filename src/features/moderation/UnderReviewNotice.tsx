import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

import { CrisisHelpLink } from './CrisisHelpLink';

/** Tells an author that reports have hidden their item from everyone else. */
export function UnderReviewNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.notice, style]}>
      <View style={styles.heading}>
        <Icon name="eye-off-outline" size={18} color="tertiary" />
        <Text variant="button">{t('moderation.underReview')}</Text>
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {t('moderation.underReviewMessage')}
      </Text>
      <CrisisHelpLink />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
}));
