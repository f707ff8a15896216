import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { usePageItems } from '@/components/PaginatedList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDraftField } from '@/features/drafts/hooks';
import { getRecipientName } from '@/features/drafts/recipientName';
import { useFriends } from '@/features/friends/queries';
import { useProfile } from '@/features/profile/queries';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { StampImage } from '@/features/stationery/StampImage';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

interface PaperHeaderProps {
  draftId: string;
  onChooseRecipient(): void;
  onChooseStamp(): void;
}

export function PaperHeader({ draftId, onChooseRecipient, onChooseStamp }: PaperHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const recipient = useDraftField(draftId, 'recipient');
  const stamp = useDraftField(draftId, 'stamp');
  const friends = usePageItems(useFriends().data);
  const { data: profile } = useProfile();
  const user = recipient?.kind === 'self' ? profile : friends.find(({ id }) => id === recipient?.id);
  const name = recipient ? getRecipientName(recipient) : t('composer.recipient.choose');

  return (
    <View style={styles.header}>
      <Touchable aria-label={t('composer.recipient.label', { name })} onPress={onChooseRecipient} style={styles.to}>
        <Text variant="caption" color="onSurfaceVariant">
          {t('composer.recipient.to')}
        </Text>
        {user && <UserAvatar user={user} size={30} />}
        <Text variant="label" color={recipient ? 'onSurface' : 'primary'} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
      </Touchable>
      <Touchable aria-label={t('composer.stationery.change')} onPress={onChooseStamp}>
        {stamp && <StampImage stamp={stamp} width={MIN_TOUCH_SIZE} />}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  to: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flexShrink: 1 },
}));
