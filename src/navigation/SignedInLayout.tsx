import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { useProfile } from '@/features/profile/queries';
import { pendingPathSet, selectSession } from '@/features/session/sessionSlice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { OnboardingScreen } from '@/screens/profile/OnboardingScreen';

import { SessionEffects } from './SessionEffects';

/** Guards every route that needs a session. A deep link opened while signed out is kept for after sign-in. */
export function SignedInLayout() {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const href = useUnstableGlobalHref();
  const [refusedPath] = useState(session ? null : href);

  useEffect(() => {
    if (refusedPath) dispatch(pendingPathSet(refusedPath));
  }, [dispatch, refusedPath]);

  return session ? <SignedInStack key={session.userId} /> : <Redirect href="/sign-in" />;
}

function SignedInStack() {
  const profile = useProfile();
  if (!profile.data) {
    return (
      <Screen>
        <QueryFallback query={profile} />
      </Screen>
    );
  }
  if (!profile.data.isOnboarded) return <OnboardingScreen profile={profile.data} />;

  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <SessionEffects />
    </>
  );
}
