export const sharing = {} as const;

export const sharingErrors = {
  link_taken_down: 'The recipient took this letter’s link down.',
} as const;
