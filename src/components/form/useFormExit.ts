import { router } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/lib/navigation';

import { useConfirmDiscard } from '../feedback/useConfirmDiscard';

interface FormExitOptions {
  isDirty: boolean;
  isSaved: boolean;
  /** The route that replaces the form once it is saved. Without it, the previous screen returns. */
  nextPath?: string;
}

/** Asks before the user leaves a form with unsaved input, and closes its screen once it is saved. */
export function useFormExit({ isDirty, isSaved, nextPath }: FormExitOptions): void {
  useConfirmDiscard(isDirty && !isSaved);

  // A mutation's onSuccess runs before the render that turns the discard prompt off.
  useEffect(() => {
    if (!isSaved) return;
    if (nextPath) {
      router.replace(nextPath);
    } else {
      goBack();
    }
  }, [isSaved, nextPath]);
}
