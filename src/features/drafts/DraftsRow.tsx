import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useAppSelector } from '@/hooks/useAppStore';

import { selectListedDrafts } from './draftsSlice';

export function DraftsRow() {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectListedDrafts(state).length);
  return (
    <ListRow
      icon="document-text-outline"
      title={t('drafts.title')}
      subtitle={count > 0 ? t('drafts.rowCount', { count }) : t('drafts.rowHint')}
      onPress={() => router.push('/drafts')}
    />
  );
}
