import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import { createFriendLink } from '@/features/friends/publicId';
import { useProfile } from '@/features/profile/queries';
import { formatCode } from '@/lib/text';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { createThemedStyles, fonts, radii, spacing } from '@/theme';

export function OwnIdCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareText } = useDeviceAdapters();
  const { data: profile } = useProfile();
  if (!profile) return null;

  const id = formatCode(profile.publicId);
  const link = createFriendLink(profile.publicId);
  return (
    <View style={styles.card}>
      <Text variant="overline" color="onSurfaceVariant">
        {t('friends.yourId')}
      </Text>
      <QrCode value={link} size={148} />
      <Text variant="title" selectable style={styles.id}>
        {id}
      </Text>
      <Button
        variant="text"
        isCompact
        icon="share-outline"
        label={t('friends.shareId')}
        onPress={() => shareText(t('friends.invitation', { id, link }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceVariant,
  },
  id: { fontFamily: fonts.sansMedium, letterSpacing: 2, marginBottom: -spacing.sm },
}));
