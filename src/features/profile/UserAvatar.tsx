import type { UserSummary } from '@/api/generated/types.gen';
import { InitialAvatar } from '@/components/InitialAvatar';

interface UserAvatarProps {
  user: Pick<UserSummary, 'nickname' | 'avatarMediaKey' | 'avatarColorIndex'>;
  size?: number;
}

export function UserAvatar({ user, size = 40 }: UserAvatarProps) {
  return <InitialAvatar name={user.nickname} colorIndex={user.avatarColorIndex} size={size} />;
}
