import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { selectDraft, selectIsStorageFailing } from '@/features/drafts/draftsSlice';
import { getTextLimitError } from '@/features/drafts/letterLimits';
import { useAppSelector } from '@/hooks/useAppStore';
import { spacing } from '@/theme';

/** The most urgent reason why the draft cannot be saved or sent as it is. */
export function DraftNotices({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const message = useAppSelector((state) => {
    const draft = selectDraft(state, draftId);
    if (selectIsStorageFailing(state)) return t('composer.storageFailed');
    if (draft?.isUndeliverable) return t('composer.undeliverable');
    if (draft?.isPaymentNeeded) return t('composer.paymentNeeded');
    return draft && getTextLimitError(draft.content.elements);
  });
  return message ? <Banner icon="alert-circle-outline" tone="warning" message={message} style={styles.banner} /> : null;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 14, marginBottom: spacing.sm } });
