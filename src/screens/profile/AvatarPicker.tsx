import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfileInput } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Touchable } from '@/components/Touchable';
import { MediaSourceSheet } from '@/features/media/MediaSourceSheet';
import { UserAvatar } from '@/features/profile/UserAvatar';
import type { MediaSource } from '@/services/mediaPicker';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { AVATAR_COLORS } from '@/theme/colors';

type Avatar = Omit<ProfileInput, 'nickname'>;

interface AvatarPickerProps {
  nickname: string;
  avatar: Avatar;
  isUploading: boolean;
  onChange(avatar: Avatar): void;
  onPickPhoto(source: MediaSource): void;
}

export function AvatarPicker({ nickname, avatar, isUploading, onChange, onPickPhoto }: AvatarPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  return (
    <View style={styles.picker}>
      <UserAvatar user={{ nickname, ...avatar }} size={104} />
      <Button
        isCompact
        variant="tonal"
        icon="camera-outline"
        label={avatar.avatarMediaKey ? t('media.changeAvatarPhoto') : t('media.addAvatarPhoto')}
        isLoading={isUploading}
        onPress={() => setIsSourceSheetOpen(true)}
      />
      {isSourceSheetOpen && (
        <MediaSourceSheet kind="photo" onSelect={onPickPhoto} onClose={() => setIsSourceSheetOpen(false)} />
      )}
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
