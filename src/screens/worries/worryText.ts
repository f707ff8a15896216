import { t } from 'i18next';

import type { WorryView } from '@/api/generated/types.gen';
import { formatRelativeTime } from '@/i18n/format';

export function formatByline(worry: WorryView, now: Date): string {
  return `${worry.isMine ? t('worries.yours') : t('worries.someone')} · ${formatRelativeTime(worry.createdAt, now)}`;
}

export function formatAnswerStatus({ answerCount, isResolved }: WorryView): string {
  const answers = answerCount > 0 ? t('worries.answerCount', { count: answerCount }) : t('worries.noAnswers');
  return isResolved ? `${answers} · ${t('worries.resolved')}` : answers;
}
