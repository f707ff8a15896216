import { t } from 'i18next';

import type { IntimateAccountSummary, Recipient } from '@/api/generated/types.gen';
import { getDisplayName } from '@/features/profile/displayName';

/** Returns the name of the person at the other end. An account is named after its holder, who sees the owner's name. */
export function getAccountName({ name, isOwner, otherParty }: IntimateAccountSummary): string {
  return isOwner || !otherParty ? name : getDisplayName(otherParty);
}

/** Returns `Future child` for the owner, and `Kept for you` for a holder who is not a partner. */
export function describeKind({ kind, isOwner }: IntimateAccountSummary): string {
  return isOwner || kind === 'partner' ? t(`intimate.kinds.${kind}`) : t('intimate.keptForYou');
}

export function createAccountRecipient(account: IntimateAccountSummary): Recipient {
  return { kind: 'intimateAccount', id: account.id, name: getAccountName(account) };
}
