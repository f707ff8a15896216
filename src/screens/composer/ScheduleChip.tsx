import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { formatSendTime } from '@/features/composer/schedule';
import { useDraftField } from '@/features/drafts/hooks';
import { useNow } from '@/services/clock';

import { ScheduleSheet } from './ScheduleSheet';

export function ScheduleChip({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const sendAt = useDraftField(draftId, 'sendAt');
  const [isOpen, setIsOpen] = useState(false);
  const time = sendAt ? formatSendTime(sendAt, now) : undefined;

  return (
    <>
      <Chip
        icon="time-outline"
        label={time ?? t('composer.schedule.title')}
        accessibilityLabel={time && t('composer.schedule.chipLabel', { time })}
        isSelected={time !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScheduleSheet draftId={draftId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
