import { randomUUID } from 'expo-crypto';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AddIntimateEntryData } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { useAddEntry } from '@/features/intimateAccounts/queries';
import { spacing } from '@/theme';

interface EntryFormLayoutProps {
  title: string;
  isDirty: boolean;
  /** The form's `handleSubmit`. */
  handleSubmit(onValid: (body: AddIntimateEntryData['body']) => void): () => void;
  children: ReactNode;
}

/** The screen around the fields of a new note or photo, for the account in the route. */
export function EntryFormLayout({ title, isDirty, handleSubmit, children }: EntryFormLayoutProps) {
  const { t } = useTranslation();
  const { id: accountId } = useLocalSearchParams<{ id: string }>();
  const [entryId] = useState(randomUUID);
  const addEntry = useAddEntry();

  useFormExit({ isDirty, isSaved: addEntry.isSuccess });

  const submitForm = handleSubmit((body) =>
    addEntry.mutate({ path: { account_id: accountId, entry_id: entryId }, body }),
  );

  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <TopBar isModal title={title} />
      <ScrollBody contentContainerStyle={styles.body}>{children}</ScrollBody>
      <BottomBar>
        <Button label={t('intimate.entry.submit')} isLoading={addEntry.isPending} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.gutter, paddingTop: spacing.sm } });
