import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PaginatedList, usePageItems } from '@/components/PaginatedList';
import { Text } from '@/components/Text';
import { useStepRanking, useStepSharing } from '@/features/steps/queries';
import type { StepReading } from '@/features/steps/stepReading';
import { spacing } from '@/theme';

import { RankingRow } from './RankingRow';
import { StepAccessNotice } from './StepAccessNotice';
import { StepSettingsSheet } from './StepSettingsSheet';
import { StepSummary } from './StepSummary';

const openFriends = () => router.push('/friends');

export function StepDashboard({ reading, onReread }: { reading: StepReading; onReread(): Promise<unknown> }) {
  const { t } = useTranslation();
  const ranking = useStepRanking();
  const entries = usePageItems(ranking.data);
  const isSharing = useStepSharing().data?.isSharing ?? true;
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  // Equal counts share a rank.
  const getRank = (stepCount: number) => entries.findIndex((entry) => entry.stepCount === stepCount) + 1;

  const header = (
    <View>
      {reading.status === 'granted' ? (
        <StepSummary reading={reading} onRetry={onReread} />
      ) : (
        reading.status !== 'notRequested' && <StepAccessNotice problem={reading.status} />
      )}
      <View style={styles.rankingHeading}>
        <Text role="heading" variant="overline" color="onSurfaceVariant">
          {t('steps.ranking')}
        </Text>
        {reading.status === 'granted' && (
          <Button
            isCompact
            variant="text"
            icon={isSharing ? 'eye-outline' : 'eye-off-outline'}
            label={isSharing ? t('steps.sharingIsOn') : t('steps.sharingIsOff')}
            onPress={() => setIsSettingsOpen(true)}
            style={styles.sharingButton}
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <PaginatedList
        query={{ ...ranking, refetch: () => Promise.all([onReread(), ranking.refetch()]) }}
        header={header}
        renderItem={(entry) => (
          <>
            <RankingRow entry={entry} rank={getRank(entry.stepCount)} />
            {entries.length === 1 && (
              <ListRow
                icon="person-add-outline"
                title={t('steps.addFriends')}
                subtitle={t('steps.rankingEmptyMessage')}
                onPress={openFriends}
              />
            )}
          </>
        )}
        emptyState={
          <EmptyState
            picture="podium-outline"
            title={t('steps.rankingEmpty')}
            message={t('steps.rankingEmptyMessage')}
            secondaryAction={{ label: t('steps.addFriends'), onPress: openFriends }}
          />
        }
      />
      {isSettingsOpen && <StepSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rankingHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
  sharingButton: { marginRight: -spacing.lg },
});
