import { fireEvent, screen } from '@testing-library/react-native';

import { createPage } from '@test/factories';
import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { renderWithProviders } from '@test/renderWithProviders';

import { PostCounts } from './PostCounts';
import { usePosts } from './queries';

const POST = { id: 'post-1', likeCount: 4, commentCount: 0, isLiked: false };

function FirstPostCounts() {
  const post = usePosts('latest').data?.pages[0].items[0];
  return post ? <PostCounts post={post} onPressComments={jest.fn()} /> : null;
}

/** Taps Like, and returns the function that answers the request. */
async function pressLike() {
  let sendReply;
  const reply = new Promise((resolve) => (sendReply = resolve));
  installFakeApi({ 'GET /posts': createPage([POST]), 'PUT /posts/post-1/like': () => reply });
  renderWithProviders(<FirstPostCounts />);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like, 4 likes' }));
  return sendReply;
}

it('shows a like before the server answers', async () => {
  await pressLike();

  expect(await screen.findByRole('checkbox', { name: 'Like, 5 likes' })).toBeChecked();
});

it('rolls a like back when the server refuses it', async () => {
  const sendReply = await pressLike();
  await screen.findByRole('checkbox', { name: 'Like, 5 likes' });

  sendReply(new ErrorReply(404, 'not_found'));

  expect(await screen.findByRole('checkbox', { name: 'Like, 4 likes' })).not.toBeChecked();
});
