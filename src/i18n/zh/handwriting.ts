export const handwriting = {
  title: '手写',
  sheet: '书写区域',
  hint: '用手指或触控笔写在这里',
  color: '墨水颜色',
  colors: { black: '黑色', blue: '蓝色', red: '红色', green: '绿色', brown: '棕色', purple: '紫色' },
  width: '笔画粗细',
  widths: { fine: '细', medium: '中', broad: '粗' },
  undo: '撤销',
  clear: '清空',
  discardTitle: '放弃这段手写？',
  discardMessage: '它还没有放进信里，放弃后无法找回。',
  keepWriting: '继续写',
  saveFailed: '手写没能保存，请确认手机还有存储空间后重试。',
  skipReplay: '显示全部手写',
};

export const handwritingErrors = {};
