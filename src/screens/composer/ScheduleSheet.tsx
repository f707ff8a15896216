import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfMinute } from 'date-fns/startOfMinute';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/form/FieldMessage';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { getMorning, getScheduleError, isLongSchedule } from '@/features/composer/schedule';
import { updateDraft } from '@/features/drafts/draftThunks';
import { useDraftField } from '@/features/drafts/hooks';
import { useProfile } from '@/features/profile/queries';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNow } from '@/services/clock';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { spacing } from '@/theme';

import { useScheduleOptions } from './useScheduleOptions';

const VALIDATION_INTERVAL_MS = 5000;

export function ScheduleSheet({ draftId, onClose }: { draftId: string; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { DatePicker } = useDeviceAdapters();
  const now = useNow(VALIDATION_INTERVAL_MS);
  const { data: profile } = useProfile();
  const { presets, maxYears, fieldLabel, hint } = useScheduleOptions(draftId);
  const storedSendAt = useDraftField(draftId, 'sendAt');
  const [sendAt, setSendAt] = useState(() => (storedSendAt ? new Date(storedSendAt) : getMorning(addDays(now, 1))));
  const error = getScheduleError(sendAt, now, maxYears);
  const needsSecondContact = !error && isLongSchedule(sendAt, now) && profile && !(profile.phone && profile.email);

  const saveSendTime = (date: Date | null) => {
    dispatch(updateDraft(draftId, { sendAt: date && startOfMinute(date).toISOString() }));
    onClose();
  };
  const addContact = () => {
    saveSendTime(sendAt);
    router.push('/settings/contact');
  };

  return (
    <BottomSheet
      title={t('composer.schedule.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('composer.schedule.save')}
            isDisabled={Boolean(error)}
            onPress={() => saveSendTime(sendAt)}
          />
          {storedSendAt && (
            <Button label={t('composer.schedule.clear')} variant="text" onPress={() => saveSendTime(null)} />
          )}
        </>
      }
    >
      <View role="radiogroup" style={styles.presets}>
        {presets
          .filter(({ date }) => !getScheduleError(date, now, maxYears))
          .map(({ label, date }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={isSameMinute(date, sendAt)}
              onPress={() => setSendAt(date)}
            />
          ))}
      </View>
      <DatePicker
        mode="datetime"
        label={fieldLabel}
        value={sendAt}
        onChange={(date) => setSendAt(startOfMinute(date))}
        minimumDate={startOfMinute(now)}
        maximumDate={startOfMinute(addYears(now, maxYears))}
      />
      <FieldMessage hint={hint} error={error} />
      {needsSecondContact && (
        <Banner
          icon="key-outline"
          message={t(profile.phone ? 'composer.schedule.addEmail' : 'composer.schedule.addPhone')}
          action={{ label: t('composer.schedule.addContact'), onPress: addContact }}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
