export const sharing = {};

export const sharingErrors = {
  link_taken_down: '收信人已关闭这封信的链接。',
};
