import { useInfiniteQuery } from '@tanstack/react-query';

import { listMailboxInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { MailboxFilter } from '@/api/generated/types.gen';
import { CURSOR_PAGINATION, PERSISTED } from '@/api/queryClient';

export function useMailbox(filter: MailboxFilter) {
  return useInfiniteQuery({ ...listMailboxInfiniteOptions({ query: { filter } }), ...CURSOR_PAGINATION, ...PERSISTED });
}
