export const media = {};

export const mediaErrors = {
  unknown_media: '有照片或录音没有上传完成，请重试。',
};
