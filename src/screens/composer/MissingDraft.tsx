import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { TopBar } from '@/components/layout/TopBar';
import { useDraftPull } from '@/features/drafts/hooks';

/** Shown while the draft is not on this phone. Mounting it asks the server, which has a cancelled letter first. */
export function MissingDraft() {
  const { t } = useTranslation();
  const pull = useDraftPull();
  return (
    <>
      <TopBar isModal />
      {pull.isSuccess && pull.fetchStatus === 'idle' ? (
        <EmptyState
          picture="document-text-outline"
          title={t('composer.missingTitle')}
          message={t('drafts.gone')}
          action={{ label: t('composer.openDrafts'), onPress: () => router.dismissTo('/drafts') }}
        />
      ) : (
        <QueryFallback query={pull} />
      )}
    </>
  );
}
