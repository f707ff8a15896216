export const controls = {
  qrCode: '二维码',
  cameraDeniedTitle: '相机权限未开启',
  cameraDeniedMessage: '请在设置中允许使用相机，或改为手动输入。',
  country: '国家或地区',
  searchCountries: '搜索国家或地区',
  noCountries: '没有匹配的国家或地区。',
};

export const controlsErrors = {};
