import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AuthorProfile } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSetFollow } from '@/features/gallery/useSetFollow';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { createThemedStyles, spacing } from '@/theme';

export function AuthorHeader({ author, canFollow }: { author: AuthorProfile; canFollow: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setFollow = useSetFollow(author.user.id);
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <UserAvatar user={author.user} size={64} />
        <View style={styles.labels}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {author.user.nickname}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('gallery.postCount', { count: author.postCount })} ·{' '}
            {t('gallery.followerCount', { count: author.followerCount })}
          </Text>
        </View>
      </View>
      {canFollow && (
        <Button
          label={author.isFollowed ? t('gallery.following') : t('gallery.follow')}
          variant={author.isFollowed ? 'tonal' : 'filled'}
          icon={author.isFollowed ? 'checkmark' : 'add'}
          isCompact
          onPress={() => setFollow.mutate(!author.isFollowed)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.lg,
    paddingBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1 },
}));
