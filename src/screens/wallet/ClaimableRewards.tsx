import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useClaimableRewards } from '@/features/redEnvelopes/queries';
import { RedEnvelopeArtwork } from '@/features/redEnvelopes/RedEnvelopeArtwork';

export function ClaimableRewards() {
  const { t } = useTranslation();
  const { data: envelopeIds = [] } = useClaimableRewards();

  return envelopeIds.map((envelopeId) => (
    <ListRow
      key={envelopeId}
      title={t('money.wallet.claimableReward')}
      subtitle={t('money.wallet.claimableRewardHint')}
      leading={<RedEnvelopeArtwork width={40} />}
      onPress={() => router.push(`/red-envelopes/${envelopeId}`)}
    />
  ));
}
