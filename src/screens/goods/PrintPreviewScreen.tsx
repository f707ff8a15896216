import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { usePrintPreview } from '@/features/goods/queries';

import { PrintPages } from './PrintPages';

/** The pages of a draft whose print is already ordered. */
export function PrintPreviewScreen() {
  const { t } = useTranslation();
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  return (
    <Screen>
      <TopBar title={t('goods.print.previewTitle')} />
      <PrintPages preview={usePrintPreview(draftId)} />
    </Screen>
  );
}
