import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage } from '@test/factories';
import { installFakeApi } from '@test/fakeApi';
import { renderWithProviders } from '@test/renderWithProviders';

import { Chat } from './Chat';

const renderChat = () => renderWithProviders(<Chat roomId="room" history={{ data: { pages: [createPage([])] } }} />);

async function sendWithoutServer(text) {
  const requests = installFakeApi({});
  renderChat();
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Not sent');
  return requests;
}

it('retries a failed message under the same id', async () => {
  const requests = await sendWithoutServer('Ten o’clock?');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1]).toEqual(requests[0]);
});

it('keeps a failed message across a restart', async () => {
  await sendWithoutServer('Ten o’clock?');
  screen.unmount();

  renderChat();

  expect(await screen.findByText('Ten o’clock?')).toBeOnTheScreen();
});

it('removes a discarded message', async () => {
  await sendWithoutServer('Ten o’clock?');

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});
