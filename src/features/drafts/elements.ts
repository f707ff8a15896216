import { randomUUID } from 'expo-crypto';

import type { DraftContent, RichText, TextBlock, TextElement } from '@/api/generated/types.gen';
import { truncateCharacters } from '@/lib/text';

export type DraftElement = DraftContent['elements'][number];
export type MediaElement = Extract<DraftElement, { mediaKey: string }>;

export function isMediaElement(element: DraftElement): element is MediaElement {
  return 'mediaKey' in element;
}

export function createTextElement(text = ''): TextElement {
  const lines = text ? text.split('\n') : [];
  const blocks: RichText['blocks'] = lines.map((line) => ({ type: 'paragraph', spans: [{ text: line, marks: [] }] }));
  return { id: randomUUID(), kind: 'text', richText: { version: 1, blocks } };
}

export function getBlockText({ spans }: TextBlock): string {
  return spans.map((span) => span.text).join('');
}

export function getPlainText(elements: DraftElement[]): string {
  return elements
    .flatMap((element) => (element.kind === 'text' ? element.richText.blocks : []))
    .map(getBlockText)
    .join('\n');
}

/** Returns the start of the text of `elements`, on one line. */
export function getTextExcerpt(elements: DraftElement[], characterLimit: number): string {
  return truncateCharacters(getPlainText(elements).replace(/\s+/g, ' ').trim(), characterLimit);
}

function isBlankText(element: DraftElement): boolean {
  return element.kind === 'text' && !getPlainText([element]).trim();
}

export function removeBlankText(elements: DraftElement[]): DraftElement[] {
  return elements.filter((element) => !isBlankText(element));
}

/** Returns true if the two elements are laid out side by side. */
export function isSameGroup(first: Pick<DraftElement, 'kind'>, second: Pick<DraftElement, 'kind'>): boolean {
  return first.kind === second.kind && (first.kind === 'photo' || first.kind === 'sticker');
}

/** Returns `elements` with a text element before and after each group, so that the user can type anywhere. */
export function addTextSlots(elements: DraftElement[]): DraftElement[] {
  const result: DraftElement[] = [];
  for (const element of removeBlankText(elements)) {
    const previous = result.at(-1);
    const needsSlot = element.kind !== 'text' && previous?.kind !== 'text';
    if (needsSlot && !(previous && isSameGroup(previous, element))) result.push(createTextElement());
    result.push(element);
  }
  return result.at(-1)?.kind === 'text' ? result : [...result, createTextElement()];
}

/** Inserts `newElements` after the element with `anchorId`, or at the end if there is none. */
export function insertElements(
  elements: DraftElement[],
  newElements: DraftElement[],
  anchorId: string | null,
): DraftElement[] {
  const anchorIndex = elements.findIndex(({ id }) => id === anchorId);
  const index = anchorIndex === -1 ? elements.length : anchorIndex + 1;
  return addTextSlots([...elements.slice(0, index), ...newElements, ...elements.slice(index)]);
}

export function removeElement(elements: DraftElement[], elementId: string): DraftElement[] {
  return addTextSlots(elements.filter(({ id }) => id !== elementId));
}

/** Moves an element by `offset` positions, not counting blank text. */
export function moveElement(elements: DraftElement[], elementId: string, offset: number): DraftElement[] {
  const result = removeBlankText(elements);
  const index = result.findIndex(({ id }) => id === elementId);
  if (index === -1) return elements;
  result.splice(Math.max(0, index + offset), 0, ...result.splice(index, 1));
  return addTextSlots(result);
}
