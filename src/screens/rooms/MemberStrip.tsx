import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { RoomMemberView } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { useUserId } from '@/features/session/useUserId';
import { formatNumber } from '@/i18n/format';
import { createThemedStyles, spacing } from '@/theme';

/** The members and their steps today, above the chat. */
export function MemberStrip({ members }: { members: RoomMemberView[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useUserId();
  return (
    <View style={styles.strip}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.members}>
        {members.map(({ user, stepCount }) => (
          <View key={user.id} accessible style={styles.member}>
            <UserAvatar user={user} size={30} />
            <View>
              <Text variant="tabLabel" color="onSurfaceVariant" numberOfLines={1} style={styles.name}>
                {user.id === userId ? t('common.you') : getDisplayName(user)}
              </Text>
              <Text variant="control">{stepCount === null ? '–' : formatNumber(stepCount)}</Text>
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  members: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { maxWidth: 96 },
}));
