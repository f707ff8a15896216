import { useMutation, useQuery } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import {
  deleteImportantDayMutation,
  listImportantDaysQueryKey,
  saveImportantDayMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { listImportantDays } from '@/api/generated/sdk.gen';
import type { ImportantDayDetail } from '@/api/generated/types.gen';
import { PERSISTED } from '@/api/queryClient';
import { toCalendarDate } from '@/lib/calendarDate';

import { listOccurrences, type Occurrence } from './occurrences';

const PAGE_SIZE = 100;

/** Fetches every page, since the order and the reminders depend on all days. */
async function fetchAllDays(signal: AbortSignal, cursor?: string): Promise<ImportantDayDetail[]> {
  const { data } = await listImportantDays({ query: { cursor, limit: PAGE_SIZE }, signal });
  return data.nextCursor ? [...data.items, ...(await fetchAllDays(signal, data.nextCursor))] : data.items;
}

export function useImportantDays() {
  return useQuery({
    queryKey: listImportantDaysQueryKey(),
    queryFn: ({ signal }) => fetchAllDays(signal),
    ...PERSISTED,
  });
}

export function useOccurrences(now: Date): Occurrence[] {
  const { data: days } = useImportantDays();
  const today = toCalendarDate(now);
  return useMemo(() => listOccurrences(days ?? [], parseISO(today)), [days, today]);
}

export function useSaveImportantDay() {
  return useMutation({ ...saveImportantDayMutation(), meta: { invalidates: ['importantDays'] } });
}

export function useDeleteImportantDay() {
  return useMutation({ ...deleteImportantDayMutation(), meta: { invalidates: ['importantDays'] } });
}
