import { useInfiniteQuery } from '@tanstack/react-query';

import { listOrdersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION } from '@/api/queryClient';

export function useOrders() {
  return useInfiniteQuery({ ...listOrdersInfiniteOptions(), ...CURSOR_PAGINATION });
}
