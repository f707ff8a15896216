import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recipient } from '@/api/generated/types.gen';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { SectionHeading } from '@/components/SectionHeading';

import { AccountAvatar } from './AccountAvatar';
import { createAccountRecipient, describeKind, getAccountName } from './labels';
import { useOpenIntimateAccounts } from './queries';

interface AccountChoicesProps {
  selectedId: string | null | undefined;
  onSelect(recipient: Recipient): void;
}

/** The section of a recipient picker that lists open intimate accounts. It is empty for a user with none. */
export function AccountChoices({ selectedId, onSelect }: AccountChoicesProps) {
  const { t } = useTranslation();
  const accounts = useOpenIntimateAccounts();
  if (accounts.length === 0) return null;
  return (
    <View>
      <SectionHeading title={t('intimate.title')} />
      {accounts.map((account) => (
        <ChoiceRow
          key={account.id}
          leading={<AccountAvatar account={account} />}
          title={getAccountName(account)}
          subtitle={describeKind(account)}
          isSelected={account.id === selectedId}
          onPress={() => onSelect(createAccountRecipient(account))}
        />
      ))}
    </View>
  );
}
