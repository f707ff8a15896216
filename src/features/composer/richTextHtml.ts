import { Parser } from 'htmlparser2';

import type { RichText, TextBlock, TextBlockType, TextMark, TextSpan } from '@/api/generated/types.gen';

const MARK_TAGS: [TextMark, string][] = [
  ['bold', 'b'],
  ['italic', 'i'],
  ['underline', 'u'],
  ['strikethrough', 's'],
];
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const LINE_TAGS = ['p', 'li', ...HEADING_TAGS];

// The native editors insert these as placeholders in empty styled lines and for pasted images.
const PLACEHOLDER_PATTERN = /[\u200b\ufffc]/g;

function getBlockType(openTags: string[]): TextBlockType {
  if (openTags.some((tag) => HEADING_TAGS.includes(tag))) return 'heading';
  return openTags.includes('blockquote') ? 'quote' : 'paragraph';
}

function appendSpan({ spans }: TextBlock, span: TextSpan): void {
  const lastSpan = spans.at(-1);
  if (lastSpan?.marks.join() === span.marks.join()) {
    lastSpan.text += span.text;
  } else if (span.text) {
    spans.push(span);
  }
}

/** Converts the editor's HTML to the stored format. Unsupported tags, such as pasted lists and links, keep their text. */
export function parseEditorHtml(html: string): RichText {
  const blocks: TextBlock[] = [];
  const openTags: string[] = [];
  let openBlock: TextBlock | null = null;

  const startBlock = (): TextBlock => {
    const block: TextBlock = { type: getBlockType(openTags), spans: [] };
    blocks.push(block);
    return block;
  };

  const parser = new Parser({
    onopentag(tag) {
      openTags.push(tag);
      if (LINE_TAGS.includes(tag)) openBlock = startBlock();
      if (tag === 'br') {
        // Between lines, <br> is an empty line. Inside a line, it ends that line.
        if (!openBlock) startBlock();
        openBlock = null;
      }
    },
    onclosetag(tag) {
      openTags.pop();
      if (LINE_TAGS.includes(tag)) openBlock = null;
    },
    ontext(rawText) {
      // The native editors put a line feed between tags.
      if (!openBlock && !rawText.trim()) return;
      openBlock ??= startBlock();
      const marks = MARK_TAGS.filter(([, tag]) => openTags.includes(tag)).map(([mark]) => mark);
      appendSpan(openBlock, { text: rawText.replace(PLACEHOLDER_PATTERN, ''), marks });
    },
  });
  parser.end(html);
  return { version: 1, blocks };
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function formatSpan({ text, marks }: TextSpan): string {
  return MARK_TAGS.filter(([mark]) => marks.includes(mark)).reduce(
    (html, [, tag]) => `<${tag}>${html}</${tag}>`,
    escapeHtml(text),
  );
}

function formatBlock({ type, spans }: TextBlock): string {
  const content = spans.map(formatSpan).join('');
  if (!content) return '<br>';
  if (type === 'heading') return `<h2>${content}</h2>`;
  return type === 'quote' ? `<blockquote><p>${content}</p></blockquote>` : `<p>${content}</p>`;
}

export function formatEditorHtml({ blocks }: RichText): string {
  if (blocks.length === 0) return '';
  return `<html>${blocks.map(formatBlock).join('').replaceAll('</blockquote><blockquote>', '')}</html>`;
}
