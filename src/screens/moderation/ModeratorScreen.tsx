import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseFilter, CaseSummary } from '@/api/generated/types.gen';
import { Bird } from '@/components/artwork/Bird';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/PaginatedList';
import { TabStrip } from '@/components/TabStrip';
import { useCases, useIsModerator } from '@/features/moderation/queries';
import { useNow } from '@/services/clock';

import { CaseActions } from './CaseActions';
import { CaseRow } from './CaseRow';
import { SuspendSheet } from './SuspendSheet';

const FILTERS: CaseFilter[] = ['open', 'decided', 'suspended'];

export function ModeratorScreen() {
  return useIsModerator() ? <CaseList /> : <Redirect href="/" />;
}

function CaseList() {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState<CaseFilter>('open');
  const [caseToSuspend, setCaseToSuspend] = useState<CaseSummary | null>(null);
  const cases = useCases(filter);

  const header = (
    <>
      <PageTitle
        title={t('moderation.title')}
        subtitle={t('moderation.subtitle')}
        actions={
          <IconButton
            icon="add-circle-outline"
            size={26}
            label={t('moderation.historical.add')}
            onPress={() => router.push('/moderation/historical-letter')}
          />
        }
      />
      <TabStrip<CaseFilter>
        tabs={FILTERS.map((value) => ({ value, label: t(`moderation.filters.${value}`) }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
    </>
  );

  return (
    <Screen>
      <PaginatedList
        query={cases}
        header={header}
        renderItem={(moderationCase) => (
          <CaseRow moderationCase={moderationCase} now={now}>
            {/* The key stops a recycled row from inheriting another case's pending request. */}
            <CaseActions key={moderationCase.id} moderationCase={moderationCase} onSuspend={setCaseToSuspend} />
          </CaseRow>
        )}
        emptyState={
          <EmptyState
            picture={<Bird size={120} />}
            title={t(`moderation.emptyTitles.${filter}`)}
            message={t(`moderation.emptyMessages.${filter}`)}
          />
        }
      />
      {caseToSuspend && <SuspendSheet moderationCase={caseToSuspend} onClose={() => setCaseToSuspend(null)} />}
    </Screen>
  );
}
