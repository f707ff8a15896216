import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated/types.gen';
import type { SheetAction } from '@/components/layout/ActionSheet';
import { useConfirmBlock } from '@/features/friends/useConfirmBlock';

import { ReportSheet, type ReportTarget } from './ReportSheet';

/** Returns builders of the Report and Block menu actions, and the Report sheet to render beside the menu. */
export function useSafetyActions() {
  const { t } = useTranslation();
  const confirmBlock = useConfirmBlock();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  return {
    createReportAction: (target: ReportTarget): SheetAction => ({
      label: t('moderation.report'),
      icon: 'flag-outline',
      onPress: () => setReportTarget(target),
    }),
    createBlockAction: (user: UserSummary, onBlocked?: () => void): SheetAction => ({
      label: t('gallery.block', { name: user.nickname }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => void confirmBlock(user, onBlocked),
    }),
    reportSheet: reportTarget && <ReportSheet {...reportTarget} onClose={() => setReportTarget(null)} />,
  };
}
