import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useStableCallback } from '@/hooks/useStableCallback';

/** Makes Android's back button call `onBack` instead of leaving the screen, while the caller is mounted. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useStableCallback(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack]);
}
