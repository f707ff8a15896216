import { useTranslation } from 'react-i18next';

import { useServerConfig } from '@/features/profile/queries';

import { formatMoney } from './amount';

/** Returns a function that formats integer cents in the server's currency: 520 gives `¥5.20`. */
export function useFormatMoney(): (cents: number) => string {
  const { i18n } = useTranslation();
  const currency = useServerConfig().data?.currency;
  return (cents) => formatMoney(cents, currency, i18n.language);
}
