import { useInfiniteQuery, useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { UserFacingError } from '@/api/errors';
import {
  getStepSharingOptions,
  getStepSharingQueryKey,
  listStepRankingInfiniteOptions,
  updateStepSharingMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION } from '@/api/queryClient';
import { useUserId } from '@/features/session/useUserId';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

import { readSteps, requestStepAccess, type StepReading, uploadStepReading } from './stepReading';

const READING_KEY = ['stepReading'];
const UPLOAD_KEY = ['uploadStepReading'];
const STEP_TAGS = ['steps', 'rooms'];
const READ_INTERVAL_MS = 5 * 60_000;

/** Reads the health store, and reads it again whenever the app returns to the foreground. */
export function useStepReading() {
  const { stepStore, clock } = useDeviceAdapters();
  const userId = useUserId();
  return useQuery({
    queryKey: READING_KEY,
    queryFn: () =>
      readSteps(stepStore, userId, clock.now()).catch((cause: unknown) => {
        throw new UserFacingError(t('steps.readFailed'), { cause });
      }),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: READ_INTERVAL_MS,
    // Keeps the identity of an unchanged denial from suppressing its next upload.
    structuralSharing: false,
  });
}

function useStepAccessMutation(changeAccess: () => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changeAccess,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: READING_KEY }),
  });
}

export function useRequestStepAccess() {
  const { stepStore } = useDeviceAdapters();
  const userId = useUserId();
  return useStepAccessMutation(() => requestStepAccess(stepStore, userId));
}

export function useOpenStepSettings() {
  const { stepStore } = useDeviceAdapters();
  return useStepAccessMutation(() => stepStore.openSettings());
}

export function useUploadStepReading() {
  return useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: (reading: StepReading) => uploadStepReading(reading),
    // Serial, so that an earlier upload cannot restore days that a denial has deleted.
    scope: { id: 'stepUpload' },
    meta: { invalidates: STEP_TAGS, isErrorInline: true },
  });
}

/** Returns the error of the latest upload, or null if it has not failed. */
export function useStepUploadError(): Error | null {
  const errors = useMutationState({ filters: { mutationKey: UPLOAD_KEY }, select: ({ state }) => state.error });
  return errors.at(-1) ?? null;
}

export function useStepRanking() {
  return useInfiniteQuery({ ...listStepRankingInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function useStepSharing() {
  return useQuery(getStepSharingOptions());
}

export function useUpdateStepSharing() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateStepSharingMutation(),
    onSuccess: (_data, { body }) => queryClient.setQueryData(getStepSharingQueryKey(), body),
    meta: { invalidates: STEP_TAGS },
  });
}
