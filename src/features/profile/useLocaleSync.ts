import { useMutation } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { updateLocaleMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getCurrentLanguage } from '@/i18n';

/** Tells the server the language for pushes and e-mails, and the time zone for daily limits. */
export function useLocaleSync(): void {
  // Re-renders when the language changes.
  useTranslation();
  const language = getCurrentLanguage();
  const timeZone = useCalendars()[0].timeZone ?? 'UTC';
  const isOnline = useIsOnline();
  const { mutate: updateLocale } = useMutation({ ...updateLocaleMutation(), meta: { isErrorInline: true } });

  useEffect(() => {
    if (isOnline) updateLocale({ body: { language, timeZone } });
  }, [isOnline, language, timeZone, updateLocale]);
}
