export const mailbox = {
  emptyTitle: '还没有信，写下第一封吧',
  write: '写一封信',
};

export const mailboxErrors = {};
