import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError, getErrorCode } from '@/api/errors';
import { Bird } from '@/components/artwork/Bird';
import { BirdOnWire } from '@/components/artwork/BirdOnWire';
import { spacing } from '@/theme';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

export interface QueryStatus {
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  loadingState?: ReactElement;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, loadingState = <LoadingState /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.isPaused && (query.isFetching || !query.error)) return loadingState;

  const isNotFound = getErrorCode(query.error) === 'not_found';
  return (
    <View style={styles.container}>
      {query.isPaused ? (
        <EmptyState
          picture={<BirdOnWire scene="brokenWire" />}
          title={t('common.notSavedOffline')}
          message={t('common.loadsWhenOnline')}
        />
      ) : (
        <EmptyState
          picture={isNotFound ? <Bird size={112} /> : <BirdOnWire scene="rain" />}
          title={isNotFound ? t('common.notFoundTitle') : t('common.loadFailed')}
          message={describeError(query.error)}
          action={isNotFound ? undefined : { label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingHorizontal: spacing.gutter } });
