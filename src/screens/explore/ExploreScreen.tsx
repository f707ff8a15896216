import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GalleryFeed } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/PaginatedList';
import { TabStrip } from '@/components/TabStrip';
import { PostCard } from '@/features/gallery/PostCard';
import { usePosts } from '@/features/gallery/queries';
import { composeOpenLetter } from '@/features/gallery/routes';
import { StampFan } from '@/features/gallery/StampFan';
import { useNow } from '@/services/clock';

import { ExploreHeader } from './ExploreHeader';

const FEEDS: GalleryFeed[] = ['curated', 'latest', 'following'];

export function ExploreScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [feed, setFeed] = useState<GalleryFeed>('curated');
  const posts = usePosts(feed);

  const emptyAction =
    feed === 'latest'
      ? { label: t('gallery.writeOpenLetter'), onPress: composeOpenLetter }
      : { label: t('gallery.browseLatest'), onPress: () => setFeed('latest') };

  return (
    <Screen>
      <PaginatedList
        query={posts}
        header={
          <>
            <ExploreHeader />
            <TabStrip<GalleryFeed>
              tabs={FEEDS.map((value) => ({ value, label: t(`gallery.feeds.${value}`) }))}
              selectedValue={feed}
              onSelect={setFeed}
            />
          </>
        }
        renderItem={(post) => <PostCard post={post} now={now} />}
        emptyState={
          <EmptyState
            picture={<StampFan />}
            title={t(`gallery.emptyTitles.${feed}`)}
            message={t(`gallery.emptyMessages.${feed}`)}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
