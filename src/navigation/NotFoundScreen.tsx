import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Bird } from '@/components/artwork/Bird';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          picture={<Bird size={112} />}
          title={t('controls.unknownLinkTitle')}
          message={t('controls.unknownLinkMessage')}
          action={{ label: t('controls.goToMailbox'), onPress: () => router.replace('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}
