import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

import { MAX_TITLE_CHARACTERS } from '@/api/generated/limits';
import type { LetterSummary } from '@/api/generated/types.gen';
import { getDisplayName } from '@/features/profile/displayName';
import { formatDate } from '@/i18n/format';
import { countCharacters } from '@/lib/text';

const DAYS_PER_YEAR = 365.25;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
// A short first line that ends as a greeting does: "Dear Lena," or "亲爱的莉娜：".
const SALUTATION_PATTERN = /^.{1,30}[,，:：]$/u;
const FINAL_PUNCTUATION_PATTERN = /[.,:;!?…”。，：；！？]$/u;

function getPastSelfName({ sentAt, deliveredAt }: LetterSummary): string {
  const dayCount = differenceInCalendarDays(deliveredAt ?? sentAt, sentAt);
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (dayCount === 0) return t('common.you');
  if (dayCount < 28) return t('letter.pastSelf.days', { count: dayCount });
  if (monthCount < 12) return t('letter.pastSelf.months', { count: monthCount });
  return t('letter.pastSelf.years', { count: Math.round(dayCount / DAYS_PER_YEAR) });
}

/** Returns the sender's name, or `You, a year ago` for a letter to "Future me". */
export function getSenderName(letter: LetterSummary): string {
  return letter.recipientKind === 'self' ? getPastSelfName(letter) : getDisplayName(letter.sender);
}

/** Returns the name on the envelope. It is empty for a letter that names nobody. */
export function getRecipientName({ recipientKind, recipientUser, recipientName }: LetterSummary): string {
  return recipientUser && recipientKind !== 'intimateAccount' ? getDisplayName(recipientUser) : recipientName;
}

/** Returns `To Jonas`, or its equivalent for a recipient without a name. */
export function getRecipientLabel(letter: LetterSummary): string {
  const { recipientKind } = letter;
  if (recipientKind === 'self' || recipientKind === 'link' || recipientKind === 'open') {
    return t(`letter.recipients.${recipientKind}`);
  }
  const name = getRecipientName(letter);
  return name ? t('letter.to', { name }) : t('letter.recipients.address');
}

/** Returns the title of the Letter view: `From Mei`, `To Jonas` or `You, a year ago`. */
export function getLetterHeading(letter: LetterSummary): string {
  if (!letter.isReceived) return getRecipientLabel(letter);
  const name = getSenderName(letter);
  return letter.recipientKind === 'self' ? name : t('letter.from', { name });
}

/** Returns the opening words of the letter after its salutation, or a description of a letter without any. */
export function getExcerpt({ title, excerpt, elementKinds }: LetterSummary): string {
  if (excerpt === null) return t('letter.sealed');
  if (excerpt === '') return t(`letter.withoutText.${elementKinds.find((kind) => kind !== 'text') ?? 'text'}`);
  if (title === null || !excerpt.startsWith(`${title} `)) return excerpt;
  const laterLines = excerpt.slice(title.length + 1);
  if (SALUTATION_PATTERN.test(title)) return laterLines;
  // The excerpt joins lines with spaces, so a heading would run into the next sentence.
  const isHeading = countCharacters(title) < MAX_TITLE_CHARACTERS && !FINAL_PUNCTUATION_PATTERN.test(title);
  return isHeading ? `${title} · ${laterLines}` : excerpt;
}

/** Returns `Arrived today at 9:12`, or the date of an earlier day. */
export function formatArrival(deliveredAt: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, deliveredAt);
  const time = formatDate(deliveredAt, 'time');
  if (dayCount <= 0) return t('letter.arrivedToday', { time });
  if (dayCount === 1) return t('letter.arrivedYesterday', { time });
  return t('letter.arrivedOn', { date: formatDate(deliveredAt, 'date') });
}

/** Returns the time until `sendAt` in its largest useful unit. */
export function formatCountdown(sendAt: string, now: Date): string {
  const minuteCount = differenceInMinutes(sendAt, now, { roundingMethod: 'ceil' });
  const dayCount = differenceInCalendarDays(sendAt, now);
  if (minuteCount <= 0) return t('letter.countdown.due');
  if (minuteCount < 60) return t('letter.countdown.minutes', { count: minuteCount });
  if (minuteCount < 24 * 60) return t('letter.countdown.hours', { count: Math.round(minuteCount / 60) });
  if (dayCount < 2 * 365) return t('letter.countdown.days', { count: dayCount });
  return t('letter.countdown.years', { count: Math.round(dayCount / DAYS_PER_YEAR) });
}
