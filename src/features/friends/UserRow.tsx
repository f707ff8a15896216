import type { UserSummary } from '@/api/generated/types.gen';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';

export function UserRow({
  user,
  ...rowProps
}: { user: UserSummary } & Pick<ListRowProps, 'subtitle' | 'trailing' | 'onPress'>) {
  return <ListRow title={getDisplayName(user)} leading={<UserAvatar user={user} />} {...rowProps} />;
}
