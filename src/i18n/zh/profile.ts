export const profile = {
  welcomeTitle: '欢迎',
  welcomeSubtitle: '你的信想用什么署名？',
  start: '开始写信',
  nickname: '昵称',
  nicknameHint: '好友会在信上看到它，之后可以修改。',
  avatarColor: '头像颜色 {{number}}',
  edit: '编辑资料',
  settings: '设置',
  publicId: 'ID {{id}}',
  showQrCode: '显示我的二维码',
  writtenCount: '寄出',
  receivedCount: '收到',
  friendCount_other: '好友',
};

export const profileErrors = {};
