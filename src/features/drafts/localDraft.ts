import type { Draft, DraftContent, LetterBody, MediaInfo } from '@/api/generated/types.gen';

import { addTextSlots, isMediaElement, removeBlankText } from './elements';

export interface DraftMedia {
  /** A file on this phone, or one on the server if another phone added it. */
  info: MediaInfo;
  /** The server's record of the file; null until it is uploaded. */
  upload: MediaInfo | null;
  /** The sentence for an upload that the server refused. Background sync does not repeat it. */
  refusal?: string;
}

export interface DraftSnapshot {
  content: DraftContent;
  editCount: number;
}

/** A draft as this phone stores it. A change to this shape needs a new FORMAT_VERSION in draftStorage.ts. */
export interface LocalDraft {
  id: string;
  content: DraftContent;
  /** Keyed by the `mediaKey` of an element. */
  media: Record<string, DraftMedia>;
  updatedAt: string;
  /** The latest server revision that `content` includes; 0 until the server has the draft. */
  serverRevision: number;
  /** The revision at which `content` was last replaced by a download. */
  loadedRevision: number;
  editCount: number;
  syncedEditCount: number;
  /** The edit that the server refused. Background sync waits for another edit. */
  refusedEditCount: number | null;
  /** A save whose response has not arrived. The server may hold it, so it is repeated before any newer edit. */
  unconfirmedSave: DraftSnapshot | null;
  isPaymentNeeded: boolean;
  isUndeliverable: boolean;
  isConflictCopy: boolean;
  /** Deleted on this phone, and still to be deleted on the server. */
  isDeleted: boolean;
}

export function createLocalDraft(id: string, content: DraftContent, updatedAt: string): LocalDraft {
  return {
    id,
    content: { ...content, elements: addTextSlots(content.elements) },
    media: {},
    updatedAt,
    serverRevision: 0,
    loadedRevision: 0,
    editCount: 0,
    syncedEditCount: 0,
    refusedEditCount: null,
    unconfirmedSave: null,
    isPaymentNeeded: false,
    isUndeliverable: false,
    isConflictCopy: false,
    isDeleted: false,
  };
}

export function getServerStatus({ revision, state, isUndeliverable }: Draft) {
  return { serverRevision: revision, isPaymentNeeded: state === 'failed', isUndeliverable };
}

function replaceMediaKeys(content: DraftContent, getKey: (mediaKey: string) => string | undefined): DraftContent {
  const elements = content.elements.map((element) =>
    isMediaElement(element) ? { ...element, mediaKey: getKey(element.mediaKey) ?? element.mediaKey } : element,
  );
  return { ...content, elements };
}

/** Returns the local form of `draft`. Elements keep the files that `previousDraft` has on this phone. */
export function convertServerDraft(draft: Draft, previousDraft?: LocalDraft): LocalDraft {
  const previousMedia = Object.values(previousDraft?.media ?? {});
  const media = draft.media.map((upload) => ({
    info: previousMedia.find((previous) => previous.upload?.key === upload.key)?.info ?? upload,
    upload,
  }));
  const content = replaceMediaKeys(draft.content, (key) => media.find(({ upload }) => upload.key === key)?.info.key);
  return {
    ...createLocalDraft(draft.id, content, draft.updatedAt),
    ...getServerStatus(draft),
    loadedRevision: draft.revision,
    media: Object.fromEntries(media.map((entry) => [entry.info.key, entry])),
  };
}

/** Returns the content that the server stores: upload keys in place of local keys, and no blank text. */
export function getServerContent({ content, media }: LocalDraft): DraftContent {
  return replaceMediaKeys(
    { ...content, elements: removeBlankText(content.elements) },
    (key) => media[key]?.upload?.key,
  );
}

/** Returns the draft as a reader would see it, with the files that are on this phone. */
export function getDraftBody({ content: { paper, stamp, elements }, media }: LocalDraft): LetterBody {
  return { paper, stamp, elements: removeBlankText(elements), media: Object.values(media).map(({ info }) => info) };
}

export function listPendingUploads({ media }: LocalDraft): MediaInfo[] {
  return Object.values(media).flatMap(({ info, upload }) => (upload ? [] : [info]));
}

export function isRefused({ media, editCount, refusedEditCount }: LocalDraft): boolean {
  return refusedEditCount === editCount || Object.values(media).some(({ refusal }) => refusal);
}

export function isBlank({ content }: LocalDraft): boolean {
  return removeBlankText(content.elements).length === 0;
}

export function mayExistOnServer(draft: LocalDraft): boolean {
  return draft.serverRevision > 0 || draft.unconfirmedSave !== null;
}

/** Returns true for a new draft that the user has not written in. It is not stored, listed or synced. */
export function isDisposable(draft: LocalDraft): boolean {
  return !mayExistOnServer(draft) && (draft.editCount === 0 || isBlank(draft));
}

export function hasUnsyncedChanges(draft: LocalDraft): boolean {
  return !isDisposable(draft) && (draft.isDeleted || draft.editCount > draft.syncedEditCount);
}

/** Returns true if the server's `revision` is newer than `draft`, and taking it would lose no edit. */
export function canReplace(draft: LocalDraft | undefined, revision: number): boolean {
  return !draft || (revision > draft.serverRevision && !hasUnsyncedChanges(draft));
}
