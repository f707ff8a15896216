import { useMutation } from '@tanstack/react-query';

import type { MediaInfo } from '@/api/generated/types.gen';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { MediaSource } from '@/services/mediaPicker';

import { deleteLocalMedia, uploadLocalMedia } from './mediaThunks';
import { usePickPhotos } from './usePickMedia';

/** `uploadPhoto` picks one photo and uploads it. It resolves to null after a cancellation or an error, which it shows. */
export function useUploadPhoto() {
  const dispatch = useAppDispatch();
  const { pickPhotos, isPreparing } = usePickPhotos();
  const upload = useMutation({
    mutationFn: (photo: MediaInfo) => dispatch(uploadLocalMedia(photo)),
    onSettled: (_uploaded, _error, photo) => dispatch(deleteLocalMedia(photo.key)),
  });

  async function uploadPhoto(source: MediaSource): Promise<MediaInfo | null> {
    const [photo] = await pickPhotos(source, 1);
    return photo ? upload.mutateAsync(photo).catch(() => null) : null;
  }

  return { uploadPhoto, isUploading: isPreparing || upload.isPending };
}
