import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/Text';
import { describeEnvelope, getGreeting, isClaimable } from '@/features/redEnvelopes/envelopeStatus';
import { useRedEnvelope } from '@/features/redEnvelopes/queries';
import { RedEnvelopeArtwork } from '@/features/redEnvelopes/RedEnvelopeArtwork';
import { useClaim } from '@/features/redEnvelopes/useClaim';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { ClaimList } from './ClaimList';

export function RedEnvelopeScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const formatMoney = useFormatMoney();
  const query = useRedEnvelope(id);
  const refreshControl = useRefreshControl(query.refetch);
  const { buttonProps, celebration } = useClaim(id);
  const envelope = query.data;
  const shownCents = envelope?.ownClaimCents ?? envelope?.totalCents;

  return (
    <Screen>
      <TopBar title={envelope?.isReward ? t('money.wallet.entries.envelopeClaim') : t('money.kinds.envelope')} />
      {envelope ? (
        <ScrollBody refreshControl={refreshControl}>
          <View style={styles.summary}>
            <RedEnvelopeArtwork width={150} greeting={getGreeting(envelope)} />
            <View style={styles.labels}>
              {shownCents ? (
                <Text variant="numeral" color="tertiary">
                  {formatMoney(shownCents)}
                </Text>
              ) : null}
              <Text color="onSurfaceVariant" align="center">
                {describeEnvelope(envelope, now, formatMoney)}
              </Text>
            </View>
          </View>
          <ClaimList envelope={envelope} />
        </ScrollBody>
      ) : (
        <QueryFallback query={query} />
      )}
      {envelope && isClaimable(envelope) && (
        <BottomBar>
          <Button label={t('money.envelope.claimLabel')} variant="accent" {...buttonProps} />
        </BottomBar>
      )}
      {celebration}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 24, paddingTop: spacing.lg },
  labels: { alignItems: 'center' },
});
