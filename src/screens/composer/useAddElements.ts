import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { MAX_LETTER_AUDIO_SECONDS, MAX_LETTER_PHOTOS, MAX_LETTER_VIDEO_SECONDS } from '@/api/generated/limits';
import type { Drawing, MediaInfo, Sticker } from '@/api/generated/types.gen';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { addElements } from '@/features/drafts/draftThunks';
import type { DraftElement } from '@/features/drafts/elements';
import { countPhotos, listMediaInfo, sumDurations } from '@/features/drafts/letterLimits';
import { useAppStore } from '@/hooks/useAppStore';

/** Returns the functions that add each kind of element after `anchorId`. A refusal shows as a toast. */
export function useAddElements(draftId: string, anchorId: string | null, onAdded: (elementId: string) => void) {
  const store = useAppStore();
  const { mutate } = useMutation({
    mutationFn: ({ elements, media }: { elements: DraftElement[]; media: MediaInfo[] }) =>
      store.dispatch(addElements(draftId, elements, media, anchorId)),
    onSuccess(_result, { elements }) {
      const lastElement = elements.at(-1);
      if (lastElement) onAdded(lastElement.id);
    },
  });

  return {
    /** Returns how many more photos, and whole seconds of each recording, the letter can take. */
    getCapacity() {
      const draft = selectDraft(store.getState(), draftId);
      const elements = draft?.content.elements ?? [];
      const mediaInfo = listMediaInfo(elements, draft?.media ?? {});
      return {
        photo: MAX_LETTER_PHOTOS - countPhotos(elements),
        audio: Math.floor(MAX_LETTER_AUDIO_SECONDS - sumDurations(mediaInfo, 'audio')),
        video: Math.floor(MAX_LETTER_VIDEO_SECONDS - sumDurations(mediaInfo, 'video')),
      };
    },
    addPhotos(media: MediaInfo[]) {
      if (media.length === 0) return;
      mutate({
        elements: media.map(({ key }) => ({ id: randomUUID(), kind: 'photo', mediaKey: key, caption: '' })),
        media,
      });
    },
    addRecording: (kind: 'audio' | 'video', info: MediaInfo) =>
      mutate({ elements: [{ id: randomUUID(), kind, mediaKey: info.key }], media: [info] }),
    addHandwriting: (info: MediaInfo, drawing: Drawing) =>
      mutate({ elements: [{ id: randomUUID(), kind: 'handwriting', mediaKey: info.key, drawing }], media: [info] }),
    addSticker: (sticker: Sticker) => mutate({ elements: [{ id: randomUUID(), kind: 'sticker', sticker }], media: [] }),
  };
}
