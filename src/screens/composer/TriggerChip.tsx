import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpeningTrigger } from '@/api/generated/types.gen';
import { Chip } from '@/components/Chip';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import type { IconName } from '@/components/Icon';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { updateDraft } from '@/features/drafts/draftThunks';
import { useDraftField } from '@/features/drafts/hooks';
import { useAppDispatch } from '@/hooks/useAppStore';

const TRIGGERS: OpeningTrigger[] = ['tapSeal', 'animation', 'music', 'none'];
const TRIGGER_ICONS: Record<OpeningTrigger, IconName> = {
  tapSeal: 'mail-outline',
  animation: 'flower-outline',
  music: 'musical-notes-outline',
  none: 'mail-open-outline',
};

export function TriggerChip({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTrigger = useDraftField(draftId, 'trigger') ?? 'none';
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`composer.trigger.names.${selectedTrigger}`);

  const selectTrigger = (trigger: OpeningTrigger) => {
    dispatch(updateDraft(draftId, { trigger }));
    setIsOpen(false);
  };

  return (
    <>
      <Chip
        icon={TRIGGER_ICONS[selectedTrigger]}
        label={name}
        accessibilityLabel={t('composer.trigger.label', { name })}
        isSelected={selectedTrigger !== 'none'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('composer.trigger.title')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup">
            {TRIGGERS.map((trigger) => (
              <ChoiceRow
                key={trigger}
                icon={TRIGGER_ICONS[trigger]}
                title={t(`composer.trigger.names.${trigger}`)}
                subtitle={t(`composer.trigger.hints.${trigger}`)}
                isSelected={trigger === selectedTrigger}
                onPress={() => selectTrigger(trigger)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
