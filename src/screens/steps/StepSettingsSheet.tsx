import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SwitchRow } from '@/components/form/SwitchRow';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { useOpenStepSettings, useStepSharing, useUpdateStepSharing } from '@/features/steps/queries';

export function StepSettingsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const sharing = useStepSharing();
  const updateSharing = useUpdateStepSharing();
  const openSettings = useOpenStepSettings();
  const isSharing = updateSharing.isPending ? updateSharing.variables.body.isSharing : sharing.data?.isSharing;

  return (
    <BottomSheet title={t('steps.settings')} onClose={onClose}>
      <View>
        {isSharing === undefined ? (
          <QueryFallback query={sharing} />
        ) : (
          <SwitchRow
            icon="people-outline"
            title={t('steps.sharing')}
            subtitle={isSharing ? t('steps.sharingOn') : t('steps.sharingOff')}
            isOn={isSharing}
            isDisabled={updateSharing.isPending}
            onChange={(isOn) => updateSharing.mutate({ body: { isSharing: isOn } })}
          />
        )}
        <ListRow
          icon="heart-outline"
          title={t('steps.access')}
          subtitle={t('steps.accessHint')}
          onPress={() => openSettings.mutate(undefined, { onSuccess: onClose })}
        />
      </View>
    </BottomSheet>
  );
}
