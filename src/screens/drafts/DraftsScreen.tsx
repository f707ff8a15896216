import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '@/api/errors';
import { Envelope } from '@/components/artwork/Envelope';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { selectListedDrafts } from '@/features/drafts/draftsSlice';
import { useDraftPull } from '@/features/drafts/hooks';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { DraftListRow } from './DraftListRow';

export function DraftsScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const now = useNow();
  const isFocused = useIsFocused();
  // While the Composer covers this screen, its keystrokes must not re-render the list.
  const drafts = useAppSelector(selectListedDrafts, (previous, next) => !isFocused || previous === next);
  const pull = useDraftPull();
  const refreshControl = useRefreshControl(pull.refetch);
  const title = <PageTitle title={t('drafts.title')} subtitle={t('drafts.subtitle')} />;
  const retryAction = { label: t('common.retry'), onPress: () => void pull.refetch() };

  return (
    <Screen>
      <TopBar />
      {drafts.length === 0 ? (
        <ScrollBody refreshControl={refreshControl}>
          {title}
          {pull.isSuccess || pull.isPaused ? (
            <EmptyState
              picture={<Envelope width={150} />}
              title={t('drafts.emptyTitle')}
              message={t('drafts.emptyMessage')}
              action={{ label: t('drafts.write'), onPress: () => router.push('/compose') }}
            />
          ) : (
            <QueryFallback query={pull} />
          )}
        </ScrollBody>
      ) : (
        <FlashList
          data={drafts}
          keyExtractor={(draft) => draft.id}
          renderItem={({ item }) => <DraftListRow draft={item} now={now} />}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottom + spacing.gutter }}
          ListHeaderComponent={
            <>
              {title}
              {pull.isError && <Banner icon="sync-outline" message={describeError(pull.error)} action={retryAction} />}
            </>
          }
        />
      )}
    </Screen>
  );
}
