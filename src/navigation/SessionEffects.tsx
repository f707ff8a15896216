import { useReminders } from '@/features/days/useReminders';
import { useDraftSync } from '@/features/drafts/useDraftSync';
import { useOfflineLetters } from '@/features/letters/useOfflineLetters';
import { usePushNotifications } from '@/features/notifications/usePushNotifications';
import { usePaymentRecovery } from '@/features/payments/usePaymentRecovery';
import { useLocaleSync } from '@/features/profile/useLocaleSync';
import { useLiveUpdates } from '@/features/session/useLiveUpdates';
import { useStepSync } from '@/features/steps/useStepSync';

/** Runs the background work of a signed-in user. Sign-out unmounts it. */
export function SessionEffects() {
  useLocaleSync();
  useLiveUpdates();
  useDraftSync();
  usePushNotifications();
  usePaymentRecovery();
  useReminders();
  useOfflineLetters();
  useStepSync();
  return null;
}
