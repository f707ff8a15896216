import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IntimateAccountDetail } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import type { SheetAction } from '@/components/layout/ActionSheet';
import { MenuButton } from '@/components/layout/MenuButton';
import { getAccountName } from '@/features/intimateAccounts/labels';
import { useCloseIntimateAccount, useDeleteIntimateAccount } from '@/features/intimateAccounts/queries';
import { getDisplayName } from '@/features/profile/displayName';
import { goBack } from '@/lib/navigation';

export function AccountMenu({ account }: { account: IntimateAccountDetail }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const closeAccount = useCloseIntimateAccount();
  const deleteAccount = useDeleteIntimateAccount();
  const { id, otherParty, isOwner, isClosed } = account;
  const path = { account_id: id };

  const confirmClose = async () => {
    const isConfirmed = await confirm({
      title: t('intimate.menu.closeTitle'),
      message: t('intimate.menu.closeMessage'),
      confirmLabel: t('intimate.menu.close'),
      isDestructive: true,
    });
    if (isConfirmed) closeAccount.mutate({ path });
  };

  const confirmDelete = async () => {
    const isConfirmed = await confirm({
      title: t('intimate.menu.deleteTitle'),
      message: otherParty
        ? t('intimate.menu.deleteViewMessage', { nickname: getDisplayName(otherParty) })
        : t('intimate.menu.deleteMessage'),
      confirmLabel: t('intimate.menu.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate({ path }, { onSuccess: goBack });
  };

  const editAction: SheetAction = {
    icon: 'create-outline',
    label: t('intimate.form.editTitle'),
    onPress: () => router.push(`/intimate-accounts/${id}/edit`),
  };
  const finalAction: SheetAction =
    otherParty && !isClosed
      ? { icon: 'lock-closed-outline', label: t('intimate.menu.close'), isDestructive: true, onPress: confirmClose }
      : { icon: 'trash-outline', label: t('intimate.menu.delete'), isDestructive: true, onPress: confirmDelete };

  return (
    <MenuButton
      title={getAccountName(account)}
      actions={isOwner && !isClosed ? [editAction, finalAction] : [finalAction]}
    />
  );
}
