export const settings = {
  account: '账号',
  app: '本机',
  about: '关于',
  addSecondContact: '添加另一种登录方式',
  language: '语言',
  appearance: '外观',
  choices: {
    system: '跟随系统',
    en: 'English',
    zh: '简体中文',
    light: '浅色',
    dark: '深色',
  },
  support: '联系客服',
  noMailApp: '没有可用的邮件应用，请写信至 {{supportEmail}}。',
  signOut: '退出登录',
  signOutTitle: '退出登录？',
  signOutMessage: '信件仍保存在你的账号里。这部手机上的副本会被清除，提醒也会停止。',
  contactTitle: '联系方式',
  contactSubtitle: '同时留下手机号和邮箱，即使换了其中一个，信也能找到你。',
  contactSaved: '已保存，现在可以用它登录了。',
  yourData: '你的数据',
};

export const settingsErrors = {};
