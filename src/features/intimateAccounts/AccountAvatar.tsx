import { View } from 'react-native';

import type { IntimateAccountKind, IntimateAccountSummary } from '@/api/generated/types.gen';
import { Icon, type IconName } from '@/components/Icon';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { createThemedStyles, radii } from '@/theme';

export const KIND_ICONS: Record<IntimateAccountKind, IconName> = {
  futureChild: 'moon-outline',
  child: 'balloon-outline',
  partner: 'heart-outline',
  parent: 'home-outline',
  friend: 'cafe-outline',
};

/** The other party's avatar, or the icon of the kind before activation. */
export function AccountAvatar({ account, size = 40 }: { account: IntimateAccountSummary; size?: number }) {
  const styles = useStyles();
  if (account.otherParty) return <UserAvatar user={account.otherParty} size={size} />;
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={KIND_ICONS[account.kind]} size={size / 2} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
