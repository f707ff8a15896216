import { t } from 'i18next';

import { MAX_SCHEDULE_YEARS } from '@/api/generated/limits';
import type { ImportantDayDetail } from '@/api/generated/types.gen';
import { getMorning, getScheduleError } from '@/features/composer/schedule';

/** Returns the route of a Composer prefilled for the occurrence of `day` on `date`. */
export function createComposerLink({ title, recipient }: ImportantDayDetail, date: Date, now: Date) {
  const morning = getMorning(date);
  const canSchedule = getScheduleError(morning, now, MAX_SCHEDULE_YEARS) === undefined;
  return {
    pathname: '/compose',
    params: {
      // The first line becomes the letter's title.
      text: recipient ? `${title}\n${t('days.greeting', { name: recipient.name })}` : title,
      ...(recipient && { recipientKind: recipient.kind, recipientId: recipient.id, recipientName: recipient.name }),
      ...(canSchedule && { sendAt: morning.toISOString() }),
    },
  };
}
