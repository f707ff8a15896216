import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  addHistoricalLetterMutation,
  createReportMutation,
  curatePostMutation,
  getCaseLetterOptions,
  getSuspensionOptions,
  liftCaseSuspensionMutation,
  listCasesInfiniteOptions,
  removeCaseTargetMutation,
  restoreCaseTargetMutation,
  suspendCaseAuthorMutation,
  uncuratePostMutation,
  withdrawHistoricalLetterMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { CaseFilter } from '@/api/generated/types.gen';
import { CURSOR_PAGINATION } from '@/api/queryClient';
import { useProfile } from '@/features/profile/queries';

const CHANGES_VISIBILITY = { meta: { invalidates: ['moderation', 'gallery', 'worries', 'rooms'] } };
const CHANGES_GALLERY = { meta: { invalidates: ['gallery'] } };

export function useIsModerator(): boolean {
  return useProfile().data?.role === 'moderator';
}

export function useCreateReport() {
  return useMutation({ ...createReportMutation(), ...CHANGES_VISIBILITY });
}

export function useSuspension() {
  return useQuery({ ...getSuspensionOptions(), enabled: useProfile().data?.isSuspended === true });
}

export function useCases(filter: CaseFilter) {
  return useInfiniteQuery({ ...listCasesInfiniteOptions({ query: { filter } }), ...CURSOR_PAGINATION });
}

export function useCaseLetter(caseId: string) {
  return useQuery(getCaseLetterOptions({ path: { case_id: caseId } }));
}

export function useRemoveTarget() {
  return useMutation({ ...removeCaseTargetMutation(), ...CHANGES_VISIBILITY });
}

export function useRestoreTarget() {
  return useMutation({ ...restoreCaseTargetMutation(), ...CHANGES_VISIBILITY });
}

export function useSuspendAuthor() {
  return useMutation({ ...suspendCaseAuthorMutation(), ...CHANGES_VISIBILITY });
}

export function useLiftSuspension() {
  return useMutation({ ...liftCaseSuspensionMutation(), meta: { invalidates: ['moderation'] } });
}

export function useCuratePost() {
  return useMutation({ ...curatePostMutation(), ...CHANGES_GALLERY });
}

export function useUncuratePost() {
  return useMutation({ ...uncuratePostMutation(), ...CHANGES_GALLERY });
}

export function useAddHistoricalLetter() {
  return useMutation({ ...addHistoricalLetterMutation(), ...CHANGES_GALLERY });
}

export function useWithdrawHistoricalLetter() {
  return useMutation({ ...withdrawHistoricalLetterMutation(), ...CHANGES_GALLERY });
}
