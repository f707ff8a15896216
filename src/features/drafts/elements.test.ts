import {
  addTextSlots,
  createTextElement,
  insertElements,
  moveElement,
  removeBlankText,
  removeElement,
} from './elements';

const createElement = (kind, id = kind) => ({ id, kind });
const getKinds = (elements) => elements.map(({ kind }) => kind);

it('gives a blank letter one text slot', () => {
  expect(getKinds(addTextSlots([]))).toEqual(['text']);
});

it('puts a text slot around each group but not inside it', () => {
  const elements = [createElement('photo', 'a'), createElement('photo', 'b'), createElement('audio')];

  expect(getKinds(addTextSlots(elements))).toEqual(['text', 'photo', 'photo', 'text', 'audio', 'text']);
});

it('inserts after the anchor', () => {
  const [first, second] = [createTextElement('Dear Mei,'), createTextElement('Love, Lena')];
  const photo = createElement('photo');

  expect(insertElements([first, second], [photo], first.id)).toEqual([first, photo, second]);
});

it('groups a photo with the one before a blank last slot', () => {
  const elements = addTextSlots([createElement('photo', 'a')]);

  const result = insertElements(elements, [createElement('photo', 'b')], null);

  expect(getKinds(result)).toEqual(['text', 'photo', 'photo', 'text']);
});

it('moves past a blank slot in one step', () => {
  const elements = addTextSlots([createElement('photo'), createElement('audio')]);

  expect(getKinds(removeBlankText(moveElement(elements, 'audio', -1)))).toEqual(['audio', 'photo']);
});

it('removes the blank slots of a removed element', () => {
  const greeting = createTextElement('Dear Mei,');

  expect(removeElement(addTextSlots([greeting, createElement('photo')]), 'photo')).toEqual([greeting]);
});
