import { t } from 'i18next';

import type { Recipient } from '@/api/generated/types.gen';

export function getRecipientName({ kind, name }: Recipient): string {
  if (kind === 'friend' || kind === 'intimateAccount') return name;
  return (kind === 'address' && name) || t(`drafts.recipients.${kind}`);
}
