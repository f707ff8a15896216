import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { MAX_DAY_YEAR, MAX_TITLE_CHARACTERS, MIN_DAY_YEAR } from '@/api/generated/limits';
import type { DayRepeat, ImportantDayDetail, Recipient } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FormTextField } from '@/components/form/FormTextField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { createTextSchema } from '@/components/form/textSchema';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListRow } from '@/components/ListRow';
import { describeDate, formatLunarDate } from '@/features/days/labels';
import { type LunarMonthDay, toLunarDate } from '@/features/days/lunarCalendar';
import { findExactLunarDate, getNextLunarDate, getOccurrenceDate } from '@/features/days/occurrences';
import { useSaveImportantDay } from '@/features/days/queries';
import { useOfferNotifications } from '@/features/notifications/useOfferNotifications';
import { toCalendarDate } from '@/lib/calendarDate';
import { useNow } from '@/services/clock';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { spacing } from '@/theme';

import { ChipGroup } from './ChipGroup';
import { DayRecipientSheet } from './DayRecipientSheet';
import { LunarDateSheet } from './LunarDateSheet';

const REPEATS = ['yearly', 'none'] as const satisfies DayRepeat[];
const LEAD_DAYS = [0, 1, 3, 7] as const satisfies ImportantDayDetail['leadDays'][];
const MIN_DATE = `${MIN_DAY_YEAR}-01-01`;
const MAX_DATE = `${MAX_DAY_YEAR}-12-31`;
const MARK_DIRTY = { shouldDirty: true, shouldValidate: true };

const isDateInRange = (date: string) => date >= MIN_DATE && date <= MAX_DATE;

const daySchema = z.object({
  title: createTextSchema(MAX_TITLE_CHARACTERS),
  date: z.string().refine(isDateInRange, {
    error: () => translate('days.dateOutOfRange', { minYear: MIN_DAY_YEAR, maxYear: MAX_DAY_YEAR }),
  }),
  isLunar: z.boolean(),
  repeat: z.enum(REPEATS),
  leadDays: z.literal(LEAD_DAYS),
  recipient: z.custom<Recipient | null>(),
});

export function DayForm({ day: { id, ...defaultValues } }: { day: ImportantDayDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const { DatePicker } = useDeviceAdapters();
  const saveDay = useSaveImportantDay();
  const offerNotifications = useOfferNotifications();
  const [openSheet, setOpenSheet] = useState<'lunarDate' | 'recipient' | null>(null);
  const { control, formState, handleSubmit, setValue } = useForm({ resolver: zodResolver(daySchema), defaultValues });
  const [date, isLunar, repeat, leadDays, recipient] = useWatch({
    control,
    name: ['date', 'isLunar', 'repeat', 'leadDays', 'recipient'],
  });

  useFormExit({ isDirty: formState.isDirty, isSaved: saveDay.isSuccess });

  const submitForm = handleSubmit((body) =>
    saveDay.mutate({ path: { day_id: id }, body }, { onSuccess: () => void offerNotifications('dayAdded') }),
  );
  const setDate = (value: Date) => setValue('date', toCalendarDate(value), MARK_DIRTY);
  const setLunarDate = (monthDay: LunarMonthDay) =>
    setDate(repeat === 'yearly' ? findExactLunarDate(monthDay, now) : getNextLunarDate(monthDay, now));

  const lunarDate = isLunar && isDateInRange(date) ? toLunarDate(parseISO(date)) : undefined;
  const nextDate = repeat === 'yearly' && isDateInRange(date) && getOccurrenceDate({ date, isLunar, repeat }, now);

  return (
    <>
      <ScrollBody contentContainerStyle={styles.body}>
        <FormTextField
          control={control}
          name="title"
          label={t('days.title')}
          placeholder={t('days.titlePlaceholder')}
          characterLimit={MAX_TITLE_CHARACTERS}
          returnKeyType="done"
        />
        <View style={styles.dateField}>
          <DatePicker
            mode="date"
            label={t('days.date')}
            value={parseISO(date)}
            minimumDate={parseISO(MIN_DATE)}
            maximumDate={parseISO(MAX_DATE)}
            onChange={setDate}
          />
          <FieldMessage
            hint={nextDate ? t('days.nextOn', { date: describeDate(nextDate, now, false) }) : undefined}
            error={formState.errors.date?.message}
          />
          <View>
            <SwitchRow
              icon="moon-outline"
              title={t('days.lunarCalendar')}
              subtitle={t('days.lunarHint')}
              isOn={isLunar}
              onChange={(value) => setValue('isLunar', value, MARK_DIRTY)}
            />
            {lunarDate && (
              <ListRow
                icon="grid-outline"
                title={t('days.lunarMonthAndDay')}
                subtitle={formatLunarDate(lunarDate)}
                onPress={() => setOpenSheet('lunarDate')}
              />
            )}
            <ListRow
              icon="person-outline"
              title={t('days.person')}
              subtitle={recipient?.name ?? t('days.personHint')}
              onPress={() => setOpenSheet('recipient')}
            />
          </View>
        </View>
        <ChipGroup
          label={t('days.repeat')}
          values={REPEATS}
          selectedValue={repeat}
          getLabel={(value) => t(`days.repeats.${value}`)}
          onSelect={(value) => setValue('repeat', value, MARK_DIRTY)}
        />
        <ChipGroup
          label={t('days.remindAtNine')}
          values={LEAD_DAYS}
          selectedValue={leadDays}
          getLabel={(count) => (count === 0 ? t('days.onTheDay') : t('days.daysBefore', { count }))}
          onSelect={(value) => setValue('leadDays', value, MARK_DIRTY)}
        />
      </ScrollBody>
      <BottomBar>
        <Button label={t('common.save')} isLoading={saveDay.isPending} onPress={submitForm} />
      </BottomBar>
      {openSheet === 'lunarDate' && lunarDate && (
        <LunarDateSheet initialValue={lunarDate} now={now} onSelect={setLunarDate} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'recipient' && (
        <DayRecipientSheet
          selectedId={recipient?.id}
          onSelect={(value) => setValue('recipient', value, MARK_DIRTY)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.lg }, dateField: { gap: 6 } });
