import { t } from 'i18next';

import { UserFacingError } from '@/api/errors';
import { MAX_SIGNED_MEDIA_KEYS } from '@/api/generated/limits';
import { listMediaUrls } from '@/api/generated/sdk.gen';
import type { MediaUrls } from '@/api/generated/types.gen';

const BATCH_WINDOW_MS = 30;

interface Batch {
  keys: Set<string>;
  result: Promise<MediaUrls[]>;
}

let openBatch: Batch | undefined;

function createBatch(): Batch {
  const keys = new Set<string>();
  const sendRequest = async () => {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    if (openBatch?.keys === keys) openBatch = undefined;
    return (await listMediaUrls({ body: { keys: [...keys] } })).data;
  };
  return { keys, result: sendRequest() };
}

/** Returns fresh signed URLs for `key`. Calls within BATCH_WINDOW_MS share one request. */
export async function fetchSignedUrls(key: string): Promise<MediaUrls> {
  if (!openBatch || openBatch.keys.size >= MAX_SIGNED_MEDIA_KEYS) openBatch = createBatch();
  openBatch.keys.add(key);
  const urls = (await openBatch.result).find((candidate) => candidate.key === key);
  if (!urls) throw new UserFacingError(t('errors.not_found'));
  return urls;
}
