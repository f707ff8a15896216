import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfileInput } from '@/api/generated/types.gen';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { AVATAR_COLORS } from '@/theme/colors';

type Avatar = Omit<ProfileInput, 'nickname'>;

interface AvatarPickerProps {
  nickname: string;
  avatar: Avatar;
  onChange(avatar: Avatar): void;
}

export function AvatarPicker({ nickname, avatar, onChange }: AvatarPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <UserAvatar user={{ nickname, ...avatar }} size={104} />
      <View role="radiogroup" style={styles.swatches}>
        {AVATAR_COLORS.map((backgroundColor, index) => {
          const isSelected = avatar.avatarMediaKey === null && avatar.avatarColorIndex === index;
          return (
            <Touchable
              key={backgroundColor}
              role="radio"
              aria-label={t('profile.avatarColor', { number: index + 1 })}
              aria-checked={isSelected}
              onPress={() => onChange({ avatarMediaKey: null, avatarColorIndex: index })}
              style={[styles.ring, isSelected && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  swatches: { flexDirection: 'row', gap: 2 },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: radii.full },
}));
