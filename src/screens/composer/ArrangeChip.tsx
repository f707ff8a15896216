import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ElementKind } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { updateElements } from '@/features/drafts/draftThunks';
import { moveElement, removeBlankText } from '@/features/drafts/elements';
import { useDraftField } from '@/features/drafts/hooks';
import { useAppDispatch } from '@/hooks/useAppStore';
import { playHaptic } from '@/services/haptics';

import { describeElement } from './elements/describeElement';
import { useRemoveElement } from './elements/useRemoveElement';

const KIND_ICONS: Record<ElementKind, IconName> = {
  text: 'text-outline',
  photo: 'image-outline',
  audio: 'mic-outline',
  video: 'videocam-outline',
  handwriting: 'brush-outline',
  sticker: 'happy-outline',
};

export function ArrangeChip({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Chip icon="swap-vertical-outline" label={t('composer.arrange.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet
          title={t('composer.arrange.title')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <ArrangeList draftId={draftId} />
        </BottomSheet>
      )}
    </>
  );
}

function ArrangeList({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const removeElement = useRemoveElement(draftId);
  const elements = removeBlankText(useDraftField(draftId, 'elements') ?? []);

  const moveBy = (elementId: string, offset: number) => {
    playHaptic('selection');
    dispatch(updateElements(draftId, (current) => moveElement(current, elementId, offset)));
  };

  if (elements.length === 0) return <Text color="onSurfaceVariant">{t('composer.arrange.empty')}</Text>;
  return (
    <View>
      {elements.map((element, index) => {
        const name = describeElement(element);
        return (
          <ListRow
            key={element.id}
            icon={KIND_ICONS[element.kind]}
            title={name}
            trailing={
              <View style={styles.controls}>
                <IconButton
                  icon="arrow-up"
                  size={20}
                  label={t('composer.arrange.moveUp', { name })}
                  isDisabled={index === 0}
                  onPress={() => moveBy(element.id, -1)}
                />
                <IconButton
                  icon="arrow-down"
                  size={20}
                  label={t('composer.arrange.moveDown', { name })}
                  isDisabled={index === elements.length - 1}
                  onPress={() => moveBy(element.id, 1)}
                />
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="onSurfaceVariant"
                  label={t('composer.removeElement', { name })}
                  onPress={() => void removeElement(element)}
                />
              </View>
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', marginVertical: -6, marginRight: -10 } });
