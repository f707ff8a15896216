import { createUser } from '@test/factories';

import { createChatRows } from './chatRows';

const createMessage = (id, createdAt, author = createUser()) => ({ id, createdAt, author, text: id });

it('starts a day at local midnight', () => {
  const messages = [
    createMessage('c', '2027-01-10T00:02'),
    createMessage('b', '2027-01-10T00:01'),
    createMessage('a', '2027-01-09T23:59'),
  ];

  expect(createChatRows(messages, []).map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
});

it('starts a group when the author changes', () => {
  const messages = [
    createMessage('c', '2027-01-10T09:02', createUser({ id: 'user-sam' })),
    createMessage('b', '2027-01-10T09:01'),
    createMessage('a', '2027-01-10T09:00'),
  ];

  expect(createChatRows(messages, []).map((row) => row.isFirstOfGroup)).toEqual([true, false, true]);
});

it('shows a message once when its response was lost', () => {
  const rows = createChatRows([createMessage('a', '2027-01-10T09:00')], [{ id: 'a', text: 'a' }]);

  expect(rows.map((row) => row.kind)).toEqual(['stored']);
});
