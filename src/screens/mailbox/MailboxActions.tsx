import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

/** The buttons beside the Mailbox's title. */
export function MailboxActions() {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="search-outline" label={t('mailbox.search.title')} onPress={() => router.push('/search')} />
      <IconButton
        icon="heart-circle-outline"
        label={t('intimate.title')}
        onPress={() => router.push('/intimate-accounts')}
      />
    </>
  );
}
