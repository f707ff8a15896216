import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { ActionSheet } from '@/components/layout/ActionSheet';
import { createComposerLink } from '@/features/days/composerLink';
import { describeDate, describeRule } from '@/features/days/labels';
import type { Occurrence } from '@/features/days/occurrences';
import { useDeleteImportantDay } from '@/features/days/queries';

interface DayMenuProps {
  occurrence: Occurrence;
  now: Date;
  onClose(): void;
}

export function DayMenu({ occurrence: { day, date }, now, onClose }: DayMenuProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteDay = useDeleteImportantDay();

  const confirmDelete = async () => {
    const isConfirmed = await confirm({
      title: t('days.deleteTitle', { title: day.title }),
      message: t('days.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteDay.mutate({ path: { day_id: day.id } });
  };

  return (
    <ActionSheet
      title={day.title}
      onClose={onClose}
      actions={[
        {
          icon: 'create-outline',
          label: day.recipient ? t('days.writeTo', { name: day.recipient.name }) : t('days.writeLetter'),
          description: describeDate(date, now, day.isLunar),
          onPress: () => router.push(createComposerLink(day, date, now)),
        },
        {
          icon: 'calendar-clear-outline',
          label: t('common.edit'),
          description: describeRule(day),
          onPress: () => router.push(`/days/${day.id}/edit`),
        },
        { icon: 'trash-outline', label: t('common.delete'), isDestructive: true, onPress: confirmDelete },
      ]}
    />
  );
}
