import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/api/errors';
import { getUnreadCountOptions } from '@/api/generated/@tanstack/react-query.gen';
import { openLetter } from '@/api/generated/sdk.gen';
import { type LetterBody, type LetterDetail, MailboxFilter } from '@/api/generated/types.gen';
import { invalidateTags } from '@/api/queryClient';
import { getPlainText } from '@/features/drafts/elements';
import { getAccountStorageKey, listAccountStorageKeys } from '@/features/session/accountStorage';

import { getLetterQueryOptions, getMailboxQueryOptions } from './queries';

const STORAGE_NAME_PREFIX = 'opened-letter/';
const EXCERPT_LINE_COUNT = 3;

/** Returns the title and excerpt that the server withholds while a letter is sealed. */
function summarizeBody({ elements }: LetterBody) {
  const lines = getPlainText(elements)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  return { title: lines[0] ?? '', excerpt: lines.slice(0, EXCERPT_LINE_COUNT).join(' ') };
}

function markOpenedInCache(queryClient: QueryClient, { id: letterId, body }: LetterDetail): void {
  const changes = { isUnread: false, ...summarizeBody(body) };
  queryClient.setQueryData(getLetterQueryOptions(letterId).queryKey, (letter) => letter && { ...letter, ...changes });
  queryClient.setQueryData(
    getUnreadCountOptions().queryKey,
    (count) => count && { unreadCount: Math.max(0, count.unreadCount - 1) },
  );
  for (const filter of Object.values(MailboxFilter)) {
    queryClient.setQueryData(
      getMailboxQueryOptions(filter).queryKey,
      (mailbox) =>
        mailbox && {
          ...mailbox,
          pages: mailbox.pages.map((page) => ({
            ...page,
            items: page.items.map((item) => (item.id === letterId ? { ...item, ...changes } : item)),
          })),
        },
    );
  }
}

/** Sends every stored first view to the server. One that fails stays stored for the next call. */
export async function reportOpenedLetters(queryClient: QueryClient, userId: string): Promise<void> {
  const entries = await AsyncStorage.multiGet(await listAccountStorageKeys(userId, STORAGE_NAME_PREFIX));
  for (const [storageKey, letterId] of entries) {
    if (letterId === null) continue;
    try {
      await openLetter({ path: { letter_id: letterId } });
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') return;
    }
    await AsyncStorage.removeItem(storageKey);
  }
  if (entries.length > 0) await invalidateTags(queryClient, ['letters']);
}

/** Records the first view of an unread letter. It is stored first, so that it survives being offline and a restart. */
export async function recordLetterOpened(
  queryClient: QueryClient,
  userId: string,
  letter: LetterDetail,
): Promise<void> {
  markOpenedInCache(queryClient, letter);
  await AsyncStorage.setItem(getAccountStorageKey(userId, STORAGE_NAME_PREFIX + letter.id), letter.id);
  await reportOpenedLetters(queryClient, userId);
}
