import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { formatCode } from '@/lib/text';
import { spacing } from '@/theme';

const MAX_LARGE_NICKNAME_LENGTH = 10;

export function ProfileHeader({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Touchable aria-label={t('profile.edit')} onPress={() => router.push('/profile')} style={styles.identity}>
        <UserAvatar user={profile} size={60} />
        <View style={styles.labels}>
          <Text
            variant={profile.nickname.length > MAX_LARGE_NICKNAME_LENGTH ? 'heading' : 'display'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {profile.nickname}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('profile.publicId', { id: formatCode(profile.publicId) })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="qr-code-outline"
        size={22}
        label={t('profile.showQrCode')}
        onPress={() => router.push('/friends/add')}
      />
      <IconButton
        icon="settings-outline"
        size={22}
        label={t('profile.settings')}
        onPress={() => router.push('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10, paddingVertical: spacing.gutter },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  labels: { flex: 1 },
});
