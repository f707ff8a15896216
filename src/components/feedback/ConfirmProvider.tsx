import { createContext, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Text } from '@/components/Text';
import { useRequiredContext } from '@/hooks/useRequiredContext';

interface ConfirmOptions {
  title: string;
  /** Says what will happen, or what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<(ConfirmOptions & { resolve(isConfirmed: boolean): void }) | null>(null);
  const confirm = useCallback<Confirm>((options) => new Promise((resolve) => setRequest({ ...options, resolve })), []);

  const settleRequest = (isConfirmed: boolean) => {
    setRequest(null);
    request?.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <BottomSheet
          title={request.title}
          onClose={() => settleRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'accent' : 'filled'}
                onPress={() => settleRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="text"
                onPress={() => settleRequest(false)}
              />
            </>
          }
        >
          <Text color="onSurfaceVariant">{request.message}</Text>
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
