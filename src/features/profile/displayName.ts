import { t } from 'i18next';

import type { UserSummary } from '@/api/generated/types.gen';

export function getDisplayName(user: UserSummary): string {
  return user.isDeleted ? t('common.deletedAccount') : user.nickname;
}
