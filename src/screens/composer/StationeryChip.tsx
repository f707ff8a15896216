import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';

import { StationerySheet } from './StationerySheet';

export function StationeryChip({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="color-palette-outline" label={t('composer.stationery.paper')} onPress={() => setIsOpen(true)} />
      {isOpen && <StationerySheet draftId={draftId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
