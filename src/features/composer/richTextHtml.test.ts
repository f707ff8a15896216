import fc from 'fast-check';

import { formatEditorHtml, parseEditorHtml } from './richTextHtml';

const createBlock = (text, type = 'paragraph', marks = []) => ({ type, spans: text ? [{ text, marks }] : [] });

it('reads nested marks', () => {
  const { blocks } = parseEditorHtml('<html><p>Don’t <b>tell <i>Grandma</i></b></p></html>');

  expect(blocks[0].spans).toEqual([
    { text: 'Don’t ', marks: [] },
    { text: 'tell ', marks: ['bold'] },
    { text: 'Grandma', marks: ['bold', 'italic'] },
  ]);
});

it('reads the line feeds and placeholders of the native editors', () => {
  const html = '<html>\n<h2>Plans</h2>\n<br>\n<blockquote>\n<p>\u200bSoon</p>\n</blockquote>\n</html>';

  expect(parseEditorHtml(html).blocks).toEqual([
    createBlock('Plans', 'heading'),
    createBlock(''),
    createBlock('Soon', 'quote'),
  ]);
});

it('keeps the text of a pasted list and link', () => {
  const html = '<html><ul><li>Plums</li><li>See <a href="https://example.com">this</a></li></ul></html>';

  expect(parseEditorHtml(html).blocks).toEqual([createBlock('Plums'), createBlock('See this')]);
});

it('keeps typed markup as text', () => {
  const richText = { version: 1, blocks: [createBlock('<b>1 &amp; 2</b> </blockquote><blockquote>')] };

  expect(parseEditorHtml(formatEditorHtml(richText))).toEqual(richText);
});

it('converts any block to HTML and back without change', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a <>&"信😀'), minLength: 1 });
  const type = fc.constantFrom('paragraph', 'heading', 'quote');
  const marks = fc.subarray(['bold', 'italic', 'underline', 'strikethrough']);
  const blocks = fc.array(fc.tuple(text, type, marks).map((values) => createBlock(...values)));

  fc.assert(
    fc.property(blocks, (generatedBlocks) => {
      expect(parseEditorHtml(formatEditorHtml({ version: 1, blocks: generatedBlocks })).blocks).toEqual(
        generatedBlocks,
      );
    }),
    { seed: 1 },
  );
});
