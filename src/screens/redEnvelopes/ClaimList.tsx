import { useTranslation } from 'react-i18next';

import type { RedEnvelopeDetail } from '@/api/generated/types.gen';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { formatDate } from '@/i18n/format';

export function ClaimList({ envelope: { claims, shareCount, state } }: { envelope: RedEnvelopeDetail }) {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  if (claims.length === 0) return null;

  const hasLuckiest = state === 'exhausted' && shareCount > 1;
  const largestCents = Math.max(...claims.map((claim) => claim.amountCents));
  const luckiestClaim = hasLuckiest ? claims.find((claim) => claim.amountCents === largestCents) : undefined;

  return (
    <>
      <SectionHeading title={t('money.envelope.progress', { claimedCount: claims.length, shareCount })} />
      {claims.map((claim) => {
        const time = formatDate(claim.claimedAt, 'dayAndTime');
        const isLuckiest = claim === luckiestClaim;
        return (
          <ListRow
            key={claim.user.id}
            title={getDisplayName(claim.user)}
            subtitle={isLuckiest ? `${t('money.envelope.luckiest')} · ${time}` : time}
            leading={<UserAvatar user={claim.user} />}
            trailing={
              <Text variant="heading" color={isLuckiest ? 'tertiary' : 'onSurface'}>
                {formatMoney(claim.amountCents)}
              </Text>
            }
          />
        );
      })}
    </>
  );
}
