import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { useTranslation } from 'react-i18next';

import { MAX_GOODS_SCHEDULE_YEARS, MAX_SCHEDULE_YEARS } from '@/api/generated/limits';
import { getMorning } from '@/features/composer/schedule';
import { useOccurrences } from '@/features/days/queries';
import { useHasGoods } from '@/features/goods/useHasGoods';
import { useNow } from '@/services/clock';

const PRESET_YEARS = [1, 5, 10];

interface ScheduleOptions {
  /** The sheet leaves out a preset that is too soon or too late. */
  presets: { label: string; date: Date }[];
  maxYears: number;
  fieldLabel: string;
  hint: string;
}

export function useScheduleOptions(draftId: string): ScheduleOptions {
  const { t } = useTranslation();
  const now = useNow();
  const nextDay = useOccurrences(now).find(({ date }) => getMorning(date) > now);
  const hasGoods = useHasGoods(draftId);

  // Before 8:00, the morning of the anniversary would be just over a limit of the same number of years.
  const getAnniversary = (years: number) => addYears(getMorning(now) > now ? now : getMorning(now), years);

  return {
    presets: [
      { label: t('composer.schedule.tomorrowMorning'), date: getMorning(addDays(now, 1)) },
      ...(nextDay ? [{ label: nextDay.day.title, date: getMorning(nextDay.date) }] : []),
      ...PRESET_YEARS.map((count) => ({
        label: t('composer.schedule.inYears', { count }),
        date: getAnniversary(count),
      })),
    ],
    maxYears: hasGoods ? MAX_GOODS_SCHEDULE_YEARS : MAX_SCHEDULE_YEARS,
    fieldLabel: t(hasGoods ? 'composer.schedule.postedOn' : 'composer.schedule.arrivesOn'),
    hint: t(hasGoods ? 'goods.scheduleHint' : 'composer.schedule.hint'),
  };
}
