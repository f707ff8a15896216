export const mailbox = {
  emptyTitle: 'No letters yet – write your first',
  write: 'Write a letter',
} as const;

export const mailboxErrors = {} as const;
