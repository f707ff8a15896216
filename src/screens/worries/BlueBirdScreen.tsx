import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorryFeed } from '@/api/generated/types.gen';
import { Bird } from '@/components/artwork/Bird';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { PerchedBird } from '@/features/worries/PerchedBird';
import { useWorries } from '@/features/worries/queries';
import { useNow } from '@/services/clock';
import { createThemedStyles, spacing } from '@/theme';

import { useWorryMenu } from './useWorryMenu';
import { WorryRow } from './WorryRow';

const FEEDS: WorryFeed[] = ['needsAnswer', 'latest', 'mine'];

export function BlueBirdScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const [feed, setFeed] = useState<WorryFeed>('needsAnswer');
  const worries = useWorries(feed);
  const { openMenu, menuSheets } = useWorryMenu();

  const header = (
    <>
      <View style={styles.hero}>
        <View style={styles.labels}>
          <Text role="heading" variant="display" color="primary">
            {t('worries.title')}
          </Text>
          <Text color="onSurfaceVariant">{t('worries.subtitle')}</Text>
        </View>
        <Bird size={92} plumage="blue" />
      </View>
      <TabStrip<WorryFeed>
        tabs={FEEDS.map((value) => ({ value, label: t(`worries.feeds.${value}`) }))}
        selectedValue={feed}
        onSelect={setFeed}
      />
    </>
  );

  return (
    <Screen background="primaryContainer">
      <TopBar />
      <View style={styles.page}>
        <PaginatedList
          query={worries}
          header={header}
          renderItem={(worry) => <WorryRow worry={worry} now={now} onOpenMenu={() => openMenu(worry)} />}
          emptyState={
            <EmptyState
              picture={<PerchedBird />}
              title={t(`worries.emptyTitle.${feed}`)}
              message={t(`worries.emptyMessage.${feed}`)}
            />
          }
        />
      </View>
      <BottomBar>
        <Button label={t('worries.post')} onPress={() => router.push('/blue-bird/new')} />
      </BottomBar>
      {menuSheets}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    backgroundColor: colors.primaryContainer,
  },
  labels: { flex: 1, gap: 2 },
}));
