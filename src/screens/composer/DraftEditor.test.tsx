import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { selectDraft } from '@/features/drafts/draftsSlice';
import { flushDraftWrites } from '@/features/drafts/draftStorage';
import { createDraft, updateDraft } from '@/features/drafts/draftThunks';
import { createTextElement, getPlainText } from '@/features/drafts/elements';
import { installFakeApi } from '@test/fakeApi';
import { createTestContext } from '@test/renderWithProviders';

import { DraftEditor } from './DraftEditor';

const DRAFT_ID = 'draft-1';
const FUTURE_ME = { kind: 'self', id: null, name: '' };

async function renderEditor(content = {}) {
  installFakeApi({});
  const { store, wrapper } = createTestContext({ DatePicker: () => null });
  const [onSend, onRender] = [jest.fn(), jest.fn()];
  store.dispatch(createDraft(DRAFT_ID, { elements: [createTextElement('Dear Mei,')] }));
  store.dispatch(updateDraft(DRAFT_ID, { recipient: FUTURE_ME, ...content }));
  render(
    <Profiler id="editor" onRender={onRender}>
      <DraftEditor draftId={DRAFT_ID} onSend={onSend} />
    </Profiler>,
    { wrapper },
  );
  await act(flushDraftWrites);
  return { store, onSend, onRender };
}

const getEditor = () => screen.getByLabelText('Letter text');
const emitHtml = (value) => fireEvent(getEditor(), 'changeHtml', { nativeEvent: { value } });
const getStoredText = (store) => getPlainText(selectDraft(store.getState(), DRAFT_ID).content.elements);
const pressSend = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

it('stores a keystroke without re-rendering anything', async () => {
  const { store, onRender } = await renderEditor();
  fireEvent(getEditor(), 'focus');
  onRender.mockClear();

  emitHtml('<html><p>Dear Mei, h</p></html>');

  expect(getStoredText(store)).toBe('Dear Mei, h');
  expect(onRender).not.toHaveBeenCalled();
});

it('ignores the empty content that the editor reports before it has loaded', async () => {
  const { store } = await renderEditor();

  emitHtml('<html><br></html>');

  expect(getStoredText(store)).toBe('Dear Mei,');
});

it('disables Send while offline', async () => {
  onlineManager.setOnline(false);

  await renderEditor();

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('asks for a recipient at Send', async () => {
  const { onSend } = await renderEditor({ recipient: null });

  await pressSend();

  expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  expect(onSend).not.toHaveBeenCalled();
});

it('validates the send time again at Send', async () => {
  const { onSend } = await renderEditor({ sendAt: '2027-01-09T08:00:00Z' });

  await pressSend();

  expect(screen.getByText('Pick a time at least 5 minutes from now.')).toBeOnTheScreen();
  expect(onSend).not.toHaveBeenCalled();
});

it('refuses a blank letter at Send', async () => {
  await renderEditor({ elements: [createTextElement(' \n ')] });

  await pressSend();

  expect(screen.getByText('The letter is still blank.')).toBeOnTheScreen();
});

it('asks for a time after Future me is chosen', async () => {
  await renderEditor({ recipient: null });
  await pressSend();

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Future me/ })));

  expect(screen.getByRole('button', { name: 'Set the time' })).toBeOnTheScreen();
});
