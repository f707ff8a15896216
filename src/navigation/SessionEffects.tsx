import { useLocaleSync } from '@/features/profile/useLocaleSync';

/** Runs the background work of a signed-in user. Sign-out unmounts it. */
export function SessionEffects() {
  useLocaleSync();
  return null;
}
