import { act, fireEvent, screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { createDraft, updateDraft } from '@/features/drafts/draftThunks';
import { useDraftField } from '@/features/drafts/hooks';
import { reportError } from '@/services/crashReporting';
import { createTestContext } from '@test/renderWithProviders';

import * as rootLayout from '../../app/_layout';

jest.mock('@/services/crashReporting', () => ({ reportError: jest.fn() }));

const DRAFT_ID = 'draft-1';
const renderError = new Error('render failed');
let shouldThrow = true;

function DraftScreen() {
  const paper = useDraftField(DRAFT_ID, 'paper');
  if (shouldThrow && paper === 'kraft') throw renderError;
  return <Text>{paper}</Text>;
}

/** Renders the app's root layout, and makes an edit to a draft whose render throws. */
async function crashWhileEditing() {
  shouldThrow = true;
  const { store, wrapper } = createTestContext();
  store.dispatch(createDraft(DRAFT_ID));
  renderRouter(
    { _layout: rootLayout, '(signed-in)/_layout': Slot, '(signed-in)/index': DraftScreen, 'sign-in': () => null },
    { wrapper },
  );
  await screen.findByText('cream');
  act(() => store.dispatch(updateDraft(DRAFT_ID, { paper: 'kraft' })));
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('replaces a screen whose render throws', async () => {
  await crashWhileEditing();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('reports the error', async () => {
  await crashWhileEditing();

  expect(reportError).toHaveBeenCalledWith(renderError);
});

it('reopens the app with the last edit of the draft', async () => {
  await crashWhileEditing();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Reopen Waxwing' }));

  expect(await screen.findByText('kraft')).toBeOnTheScreen();
});
