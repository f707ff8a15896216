import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IntimateAccountDetail } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useDismissChildOffer, useUpdateIntimateAccount } from '@/features/intimateAccounts/queries';
import { getDisplayName } from '@/features/profile/displayName';
import { formatDate } from '@/i18n/format';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useConfirmUndo } from './useConfirmUndo';

export function AccountNotices({ account }: { account: IntimateAccountDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmUndo = useConfirmUndo(account.id);
  const { otherParty, undoDeadline, isClosed, scheduledLetterCount } = account;
  return (
    <View style={styles.notices}>
      {isClosed && <Banner icon="lock-closed-outline" message={t('intimate.detail.closedNotice')} />}
      {otherParty && undoDeadline && (
        <Banner
          icon="key-outline"
          message={t('intimate.detail.activatedNotice', {
            nickname: getDisplayName(otherParty),
            date: formatDate(undoDeadline, 'day'),
          })}
          action={{ label: t('intimate.detail.undo'), onPress: () => confirmUndo(otherParty) }}
        />
      )}
      {account.hasChildOffer && <ChildOffer account={account} />}
      {scheduledLetterCount > 0 && !isClosed && (
        <Banner icon="time-outline" message={t('intimate.detail.scheduled', { count: scheduledLetterCount })} />
      )}
    </View>
  );
}

/** Neutral in colour and wording, since not every pregnancy ends in a birth. */
function ChildOffer({ account: { id, name } }: { account: IntimateAccountDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateAccount = useUpdateIntimateAccount();
  const dismissOffer = useDismissChildOffer();
  const path = { account_id: id };
  return (
    <View style={styles.offer}>
      <Text style={styles.offerText}>{t('intimate.detail.childOffer')}</Text>
      <View style={styles.offerActions}>
        <Button
          isCompact
          variant="text"
          label={t('intimate.detail.changeToChild')}
          isLoading={updateAccount.isPending}
          onPress={() => updateAccount.mutate({ path, body: { kind: 'child', name, dueDate: null } })}
        />
        <Button
          isCompact
          variant="text"
          label={t('intimate.detail.dismissOffer')}
          isLoading={dismissOffer.isPending}
          onPress={() => dismissOffer.mutate({ path })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notices: { gap: spacing.sm, paddingTop: spacing.md },
  offer: { paddingTop: spacing.lg, borderRadius: radii.panel, backgroundColor: colors.surfaceVariant },
  offerText: { paddingHorizontal: spacing.lg },
  offerActions: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
}));
