import { useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';

import { selectSession } from './sessionSlice';

/** Returns the id of the signed-in user. The value is fixed at mount, since sign-out unmounts every signed-in screen. */
export function useUserId(): string {
  const [session] = useState(useAppSelector(selectSession));
  if (!session) {
    throw new Error('useUserId was called outside the signed-in routes');
  }
  return session.userId;
}
