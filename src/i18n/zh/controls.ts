export const controls = {
  qrCode: '二维码',
  cameraDeniedTitle: '相机权限未开启',
  cameraDeniedMessage: '请在设置中允许使用相机，或改为手动输入。',
  country: '国家或地区',
  searchCountries: '搜索国家或地区',
  noCountries: '没有匹配的国家或地区。',
  unknownLinkTitle: '这个链接无法打开',
  unknownLinkMessage: '链接可能不完整，或需要更新版本的 Waxwing。',
  goToMailbox: '前往信箱',
  crashTitle: '出了点问题',
  crashMessage: '你的草稿都还好好地保存在这部手机上。',
  reopen: '重新打开',
};
