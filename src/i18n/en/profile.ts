export const profile = {
  welcomeTitle: 'Welcome',
  welcomeSubtitle: 'How should your letters be signed?',
  start: 'Start writing',
  nickname: 'Nickname',
  nicknameHint: 'Friends see this on your letters. You can change it later.',
  avatarColor: 'Avatar colour {{number}}',
  edit: 'Edit profile',
  settings: 'Settings',
  publicId: 'ID {{id}}',
  showQrCode: 'Show my QR code',
  writtenCount: 'written',
  receivedCount: 'received',
  friendCount_one: 'friend',
  friendCount_other: 'friends',
} as const;

export const profileErrors = {} as const;
