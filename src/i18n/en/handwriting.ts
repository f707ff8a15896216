export const handwriting = {
  title: 'Handwriting',
  sheet: 'Writing area',
  hint: 'Write here with a finger or a stylus',
  color: 'Ink colour',
  colors: { black: 'Black', blue: 'Blue', red: 'Red', green: 'Green', brown: 'Brown', purple: 'Purple' },
  width: 'Pen width',
  widths: { fine: 'Fine', medium: 'Medium', broad: 'Broad' },
  undo: 'Undo',
  clear: 'Clear',
  discardTitle: 'Discard this handwriting?',
  discardMessage: 'It hasn’t been added to your letter, and it can’t be brought back.',
  keepWriting: 'Keep writing',
  saveFailed: 'Your handwriting couldn’t be saved. Check that your phone has free space, then try again.',
  skipReplay: 'Show all the handwriting',
} as const;

export const handwritingErrors = {} as const;
