import type { UserSummary } from '@/api/generated/types.gen';
import { InitialAvatar } from '@/components/InitialAvatar';
import { MediaImage } from '@/features/media/MediaImage';
import { radii } from '@/theme';

interface UserAvatarProps {
  user: Pick<UserSummary, 'nickname' | 'avatarMediaKey' | 'avatarColorIndex'>;
  size?: number;
}

export function UserAvatar({ user, size = 40 }: UserAvatarProps) {
  const initial = <InitialAvatar name={user.nickname} colorIndex={user.avatarColorIndex} size={size} />;
  if (!user.avatarMediaKey) return initial;
  return (
    <MediaImage
      mediaKey={user.avatarMediaKey}
      variant="thumbnail"
      placeholder={initial}
      style={{ width: size, height: size, borderRadius: radii.full }}
    />
  );
}
