import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PageTitle } from '@/components/layout/PageTitle';
import { openAuthor } from '@/features/gallery/routes';
import { useUserId } from '@/features/session/useUserId';
import { BlueBirdCard } from '@/features/worries/BlueBirdCard';

export function ExploreHeader() {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <>
      <PageTitle
        title={t('gallery.title')}
        subtitle={t('gallery.subtitle')}
        actions={<IconButton icon="albums-outline" label={t('gallery.myPosts')} onPress={() => openAuthor(userId)} />}
      />
      <BlueBirdCard />
    </>
  );
}
