import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { UserFacingError } from '@/api/errors';
import { MAX_LETTER_VIDEO_SECONDS } from '@/api/generated/limits';
import type { MediaInfo } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { CameraPermissionError, type MediaSource } from '@/services/mediaPicker';

import { checkFileSize, checkVideoDuration } from './fileLimits';
import { deleteLocalMedia, saveLocalMedia } from './mediaThunks';

const PICK_MUTATION_KEY = ['pickMedia'];

/** Returns true while a picker is open or its files are being prepared. */
export function useIsPickingMedia(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}

/** Runs a picker and explains its failure to the user, in which case the result is empty. */
function usePicker() {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirm = useConfirm();

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('media.cameraDeniedTitle'),
      message: t('media.cameraDeniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  const { mutateAsync, isPending } = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: (pickFiles: () => Promise<MediaInfo[]>) => pickFiles(),
    meta: { isErrorInline: true },
    onError(error) {
      if (error instanceof CameraPermissionError) return void offerSettings();
      showToast(error instanceof UserFacingError ? error.message : t('media.pickFailed'), 'error');
    },
  });
  const runPicker = (pickFiles: () => Promise<MediaInfo[]>) => mutateAsync(pickFiles).catch(() => []);
  return { runPicker, isPreparing: isPending };
}

/** `pickPhotos` resolves to local media, and to an empty list after a cancellation or an error. */
export function usePickPhotos() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mediaPicker } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const { runPicker, isPreparing } = usePicker();

  const pickPhotos = (source: MediaSource, maxCount: number): Promise<MediaInfo[]> =>
    runPicker(async () => {
      const files = await mediaPicker.pickPhotos(source, maxCount);
      // The picker of an older Android phone ignores the limit.
      if (files.length > maxCount) showToast(t('media.photosTruncated', { count: maxCount }), 'error');
      return Promise.all(
        files
          .slice(0, maxCount)
          .map(({ uri, width, height }) => dispatch(saveLocalMedia(uri, { kind: 'image', width, height }))),
      );
    });

  return { pickPhotos, isPreparing };
}

/** `pickVideo` resolves to local media, and to null after a cancellation or an error. */
export function usePickVideo() {
  const { mediaPicker } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const { runPicker, isPreparing } = usePicker();

  async function pickVideo(source: MediaSource, maxSeconds = MAX_LETTER_VIDEO_SECONDS): Promise<MediaInfo | null> {
    const [video] = await runPicker(async () => {
      const file = await mediaPicker.pickVideo(source, maxSeconds);
      if (!file) return [];
      const { uri, ...measurements } = file;
      checkVideoDuration(file.durationSeconds, maxSeconds);
      const media = await dispatch(saveLocalMedia(uri, { kind: 'video', ...measurements }));
      try {
        checkFileSize(media.byteSize);
      } catch (error) {
        await dispatch(deleteLocalMedia(media.key));
        throw error;
      }
      return [media];
    });
    return video ?? null;
  }

  return { pickVideo, isPreparing };
}
