import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recipient } from '@/api/generated/types.gen';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { PaginatedList } from '@/components/PaginatedList';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { useFriends } from '@/features/friends/queries';
import { AccountChoices } from '@/features/intimateAccounts/AccountChoices';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { spacing } from '@/theme';

interface DayRecipientSheetProps {
  selectedId: string | null | undefined;
  onSelect(recipient: Recipient | null): void;
  onClose(): void;
}

export function DayRecipientSheet({ selectedId, onSelect, onClose }: DayRecipientSheetProps) {
  const { t } = useTranslation();
  const friends = useFriends();
  const selectRecipient = (recipient: Recipient | null) => {
    onClose();
    onSelect(recipient);
  };

  return (
    <BottomSheet title={t('days.person')} onClose={onClose} isFullHeight>
      <View style={{ flex: 1, marginHorizontal: -spacing.gutter }}>
        <PaginatedList
          query={friends}
          header={
            <>
              <ChoiceRow title={t('days.noPerson')} isSelected={!selectedId} onPress={() => selectRecipient(null)} />
              <AccountChoices selectedId={selectedId} onSelect={selectRecipient} />
              <SectionHeading title={t('friends.title')} />
            </>
          }
          emptyState={<Text color="onSurfaceVariant">{t('days.noFriends')}</Text>}
          renderItem={(friend) => (
            <ChoiceRow
              leading={<UserAvatar user={friend} />}
              title={friend.nickname}
              isSelected={friend.id === selectedId}
              onPress={() => selectRecipient({ kind: 'friend', id: friend.id, name: friend.nickname })}
            />
          )}
        />
      </View>
    </BottomSheet>
  );
}
