import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { revokeSession } from '@/api/generated/sdk.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { selectHasUnsyncedDrafts } from '@/features/drafts/draftsSlice';
import { useUserId } from '@/features/session/useUserId';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';

import { clearAccountFromPhone } from './clearAccountFromPhone';

/** Asks first, then revokes the session and clears the phone. It needs the server, or pushes would keep arriving. */
export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const hasUnsyncedDrafts = useAppSelector(selectHasUnsyncedDrafts);
  const mutation = useMutation({
    mutationFn: async () => {
      await revokeSession();
      await dispatch(clearAccountFromPhone(userId));
    },
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message: hasUnsyncedDrafts ? t('drafts.signOutWarning') : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: hasUnsyncedDrafts,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { confirmSignOut, isSigningOut: mutation.isPending };
}
