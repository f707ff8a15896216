import { Redirect } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { selectPendingPath, selectSession } from '@/features/session/sessionSlice';
import { useAppSelector } from '@/hooks/useAppStore';

export function SignInScreen() {
  const session = useAppSelector(selectSession);
  const pendingPath = useAppSelector(selectPendingPath);
  if (session) return <Redirect href={pendingPath ?? '/'} />;
  return <Screen>{null}</Screen>;
}
