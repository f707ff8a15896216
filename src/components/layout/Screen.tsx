import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { type ColorName, useAppTheme } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
}

/** The root of every screen. It clears the status bar, shrinks above the keyboard and shows the offline banner. */
export function Screen({ children, background = 'background' }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const { colors } = useAppTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { paddingTop: top, backgroundColor: colors[background] }]}
    >
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
