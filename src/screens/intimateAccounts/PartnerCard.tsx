import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_DAILY_HEARTS } from '@/api/generated/limits';
import type { IntimateAccountDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { AccountAvatar } from '@/features/intimateAccounts/AccountAvatar';
import { getAccountName } from '@/features/intimateAccounts/labels';
import { useSendHeart } from '@/features/intimateAccounts/queries';
import { useProfile } from '@/features/profile/queries';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatNumber } from '@/i18n/format';
import { playHaptic } from '@/services/haptics';
import { createThemedStyles, radii, spacing } from '@/theme';

import { AnimatedHeart } from './AnimatedHeart';

const AVATAR_SIZE = 52;

export function PartnerCard({ account, onInvite }: { account: IntimateAccountDetail; onInvite(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: profile } = useProfile();
  const name = getAccountName(account);

  return (
    <View style={styles.card}>
      <View style={styles.avatars}>
        {profile && <UserAvatar user={profile} size={AVATAR_SIZE} />}
        <AnimatedHeart intimacy={account.intimacy} />
        <AccountAvatar account={account} size={AVATAR_SIZE} />
      </View>
      <Text role="heading" variant="title" align="center">
        {t('intimate.partner.youAnd', { name })}
      </Text>
      {account.otherParty ? (
        <>
          <View accessible aria-live="polite" aria-label={`${t('intimate.partner.intimacy')} ${account.intimacy}`}>
            <Text variant="numeral" color="tertiary" align="center" maxFontSizeMultiplier={1.3}>
              {formatNumber(account.intimacy)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.unit}>
              {t('intimate.partner.intimacy')}
            </Text>
          </View>
          {!account.isClosed && <HeartButton account={account} />}
        </>
      ) : (
        <>
          <Button
            variant="accent"
            label={t('intimate.partner.invite', { name })}
            onPress={onInvite}
            style={styles.button}
          />
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('intimate.partner.inviteHint')}
          </Text>
        </>
      )}
    </View>
  );
}

function HeartButton({ account: { id, remainingHeartCount } }: { account: IntimateAccountDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const sendHeart = useSendHeart(id);
  return (
    <>
      <Button
        variant="accent"
        icon="heart"
        label={t('intimate.partner.sendHeart')}
        isDisabled={remainingHeartCount <= 0 || !isOnline}
        onPress={() => {
          playHaptic('impact');
          sendHeart.mutate({ path: { account_id: id } });
        }}
        style={styles.button}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {remainingHeartCount > 0
          ? t('intimate.partner.heartsLeft', { remainingCount: remainingHeartCount, limit: MAX_DAILY_HEARTS })
          : t('intimate.partner.noHeartsLeft')}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.tertiaryContainer,
  },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  unit: { marginTop: -spacing.sm },
  button: { minWidth: 190, marginTop: spacing.xs },
}));
