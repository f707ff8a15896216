import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useProfile, useServerConfig } from '@/features/profile/queries';
import { useContactSupport } from '@/features/profile/useContactSupport';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useSuspension } from './queries';

/** Explains a suspension to its target. It renders nothing for other users. */
export function SuspensionNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const contactSupport = useContactSupport();
  const reason = useSuspension().data?.reason;
  const supportEmail = useServerConfig().data?.supportEmail;
  if (!useProfile().data?.isSuspended) return null;

  return (
    <View role="alert" style={styles.notice}>
      <Text variant="label">{t('moderation.suspendedTitle')}</Text>
      {reason && <Text>{t('moderation.suspendedReason', { reason: t(`moderation.reasons.${reason}`) })}</Text>}
      <Text variant="caption" color="onSurfaceVariant">
        {t('moderation.suspendedMessage')}
      </Text>
      {supportEmail && (
        <Button
          label={t('moderation.appeal')}
          variant="text"
          isCompact
          onPress={() => void contactSupport(supportEmail)}
          style={styles.appeal}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    gap: spacing.xs,
    marginBottom: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.tertiaryContainer,
  },
  appeal: { alignSelf: 'flex-start', marginLeft: -spacing.lg, marginBottom: -spacing.md },
}));
