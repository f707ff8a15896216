import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { MAX_SEARCH_CHARACTERS } from '@/api/generated/limits';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PaginatedList, usePageItems } from '@/components/PaginatedList';
import { useMailbox, useMailboxSearch } from '@/features/letters/queries';
import { StampImage } from '@/features/stationery/StampImage';
import { goBack } from '@/lib/navigation';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { LetterRow } from './LetterRow';

const DEBOUNCE_MS = 300;

export function SearchScreen() {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const [query] = useDebounce(inputText.trim(), DEBOUNCE_MS);

  return (
    <Screen>
      <View style={styles.bar}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        <View style={[styles.field, inputText === '' && styles.fullField]}>
          <TextField
            label={t('mailbox.search.title')}
            isLabelHidden
            placeholder={t('mailbox.search.placeholder')}
            value={inputText}
            onChangeText={setInputText}
            maxLength={MAX_SEARCH_CHARACTERS}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
          />
        </View>
        {inputText !== '' && (
          <IconButton icon="close" label={t('mailbox.search.clear')} onPress={() => setInputText('')} />
        )}
      </View>
      {query === '' || inputText === '' ? <Suggestions onSelect={setInputText} /> : <Results query={query} />}
    </Screen>
  );
}

function Suggestions({ onSelect }: { onSelect(name: string): void }) {
  const { t } = useTranslation();
  const recentNames = usePageItems(useMailbox('all').data).flatMap((letter) => {
    const correspondent = letter.isReceived ? letter.sender : letter.recipientUser;
    return correspondent && !correspondent.isDeleted && letter.recipientKind !== 'self' ? [correspondent.nickname] : [];
  });
  return (
    <ScrollBody>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.names}
        >
          {[...new Set(recentNames)].map((name) => (
            <Chip key={name} icon="person-outline" label={name} onPress={() => onSelect(name)} />
          ))}
        </ScrollView>
      </View>
      <EmptyState
        picture={<StampImage stamp="lighthouse" width={104} />}
        title={t('mailbox.search.introTitle')}
        message={t('mailbox.search.introMessage')}
      />
    </ScrollBody>
  );
}

function Results({ query }: { query: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const search = useMailboxSearch(query);
  // Offline, the previous query's results would otherwise stay on screen as if they were this one's.
  if (search.isPaused && search.isPlaceholderData) return <QueryFallback query={search} />;
  return (
    <PaginatedList
      query={search}
      renderItem={(letter) => <LetterRow letter={letter} now={now} searchQuery={query} />}
      emptyState={
        <EmptyState
          picture={<StampImage stamp="whale" width={104} />}
          title={t('mailbox.search.emptyTitle')}
          message={t('mailbox.search.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  field: { flex: 1 },
  fullField: { marginRight: spacing.lg },
  names: { gap: spacing.sm },
});
