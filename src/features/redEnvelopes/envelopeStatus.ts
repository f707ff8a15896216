import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

import type { RedEnvelopeDetail } from '@/api/generated/types.gen';
import { getDisplayName } from '@/features/profile/displayName';

export function isClaimable({ state, isOwn, ownClaimCents }: RedEnvelopeDetail): boolean {
  return state === 'active' && !isOwn && ownClaimCents === null;
}

export function getGreeting({ greeting, isReward }: Pick<RedEnvelopeDetail, 'greeting' | 'isReward'>): string {
  return greeting || t(isReward ? 'money.envelope.rewardGreeting' : 'money.envelope.defaultGreeting');
}

function formatTimeLeft(expiresAt: string, now: Date): string {
  const minutes = Math.max(1, differenceInMinutes(expiresAt, now));
  return minutes < minutesInHour
    ? t('money.envelope.minutesLeft', { minutes })
    : t('money.envelope.hoursLeft', { hours: Math.floor(minutes / minutesInHour) });
}

/** Returns one line that says where the envelope stands for the user who is looking at it. */
export function describeEnvelope(
  envelope: RedEnvelopeDetail,
  now: Date,
  formatMoney: (cents: number) => string,
): string {
  const { state, isOwn, ownClaimCents, refundedCents, expiresAt, claims, shareCount } = envelope;
  if (ownClaimCents !== null) return t('money.envelope.claimedByYou', { amount: formatMoney(ownClaimCents) });
  if (state === 'active' && expiresAt) {
    const progress = t('money.envelope.progress', { claimedCount: claims.length, shareCount });
    const singleStatus = isOwn ? t('money.envelope.notClaimedYet') : t('money.kinds.envelope');
    return `${shareCount > 1 ? progress : singleStatus} · ${formatTimeLeft(expiresAt, now)}`;
  }
  if (state === 'exhausted' && isOwn && shareCount === 1 && claims[0]) {
    return t('money.envelope.claimedBy', { name: getDisplayName(claims[0].user) });
  }
  const status = t(`money.envelope.states.${state}`);
  return refundedCents ? `${status} · ${t('money.envelope.returned', { amount: formatMoney(refundedCents) })}` : status;
}
