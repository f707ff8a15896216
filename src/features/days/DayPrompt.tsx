import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { createComposerLink } from './composerLink';
import { announceDay } from './labels';
import { isWithinLeadTime } from './occurrences';
import { useOccurrences } from './queries';

const MAX_PROMPTS = 3;

/** Prompts for the days within their lead time. It covers a reminder that has passed or is not permitted. */
export function DayPrompt() {
  const { t } = useTranslation();
  const now = useNow();
  return useOccurrences(now)
    .filter(isWithinLeadTime)
    .slice(0, MAX_PROMPTS)
    .map(({ day, date, dayCount }) => (
      <Banner
        key={day.id}
        icon="calendar-clear-outline"
        message={announceDay(day.title, dayCount)}
        action={{ label: t('days.write'), onPress: () => router.push(createComposerLink(day, date, now)) }}
        style={styles.prompt}
      />
    ));
}

const styles = StyleSheet.create({ prompt: { marginTop: spacing.md } });
