import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { INTIMACY_PER_LETTER } from '@/api/generated/limits';
import type { IntimateAccountDetail, TimelineEntry } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { IconButton } from '@/components/IconButton';
import { ActionSheet } from '@/components/layout/ActionSheet';
import { Text } from '@/components/Text';
import { useDeleteEntry } from '@/features/intimateAccounts/queries';
import { getDisplayName } from '@/features/profile/displayName';
import { useUserId } from '@/features/session/useUserId';
import { formatDayHeading } from '@/i18n/format';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { TimelineLetter } from './TimelineLetter';
import { TimelinePhoto } from './TimelinePhoto';

const DOT_SIZE = 8;

interface TimelineRowProps {
  account: IntimateAccountDetail;
  entry: TimelineEntry;
  now: Date;
}

export function TimelineRow({ account, entry, now }: TimelineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const deleteEntry = useDeleteEntry();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isAuthor = entry.author.id === useUserId();
  const isLetter = entry.kind === 'letter';
  const details = [
    formatDayHeading(entry.createdAt, now),
    isAuthor ? t('common.you') : getDisplayName(entry.author),
    isLetter && account.kind === 'partner' && account.otherParty && `+${INTIMACY_PER_LETTER}`,
  ];

  const confirmDelete = async () => {
    const isConfirmed = await confirm({
      title: t('intimate.entry.deleteTitle'),
      message: isLetter ? t('intimate.entry.deleteLetterMessage') : t('intimate.entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteEntry.mutate({ path: { account_id: account.id, entry_id: entry.id } });
  };

  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <View style={styles.heading}>
        <View style={styles.dot} />
        <Text variant="caption" color="onSurfaceVariant" style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {isAuthor && !account.isClosed && (
          <IconButton
            icon="ellipsis-horizontal"
            size={16}
            color="outline"
            label={t('intimate.entry.options')}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      <View style={styles.content}>
        {entry.kind === 'note' && (
          <Text selectable variant="letter">
            {entry.text}
          </Text>
        )}
        {entry.photo && <TimelinePhoto photo={entry.photo} caption={entry.text} />}
        {isLetter && <TimelineLetter accountId={account.id} entry={entry} />}
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={formatDayHeading(entry.createdAt, now)}
          actions={[
            { icon: 'trash-outline', label: t('intimate.entry.delete'), isDestructive: true, onPress: confirmDelete },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingBottom: spacing.md },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (DOT_SIZE - 1) / 2,
    width: 1,
    backgroundColor: colors.outlineVariant,
  },
  heading: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full, backgroundColor: colors.primary },
  details: { flex: 1, marginLeft: spacing.lg },
  content: { marginTop: -spacing.xs, marginLeft: DOT_SIZE + spacing.lg },
}));
