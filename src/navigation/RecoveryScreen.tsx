import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { Bird } from '@/components/artwork/Bird';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { usePreferredTheme } from '@/features/preferences/usePreferredTheme';
import { reportError } from '@/services/crashReporting';

/** Replaces the routes after a render error. The store is above it, so drafts are unaffected. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const theme = usePreferredTheme();

  useEffect(() => {
    SplashScreen.hide();
    reportError(error);
  }, [error]);

  return (
    <ThemeProvider theme={theme}>
      <Screen>
        <ScrollBody>
          <EmptyState
            picture={<Bird size={112} />}
            title={t('controls.crashTitle')}
            message={t('controls.crashMessage')}
            action={{ label: t('controls.reopen'), onPress: retry }}
          />
        </ScrollBody>
      </Screen>
    </ThemeProvider>
  );
}
