import type { ReactNode } from 'react';
import { PaperProvider, Portal } from 'react-native-paper';

import type { AppTheme } from '@/theme';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

/** Provides the theme, toasts and confirmations. The inner Portal.Host puts sheets inside those contexts. */
export function FeedbackProviders({ theme, children }: { theme: AppTheme; children: ReactNode }) {
  return (
    <PaperProvider theme={theme}>
      <ToastProvider>
        <ConfirmProvider>
          <Portal.Host>{children}</Portal.Host>
        </ConfirmProvider>
      </ToastProvider>
    </PaperProvider>
  );
}
