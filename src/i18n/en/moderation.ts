export const moderation = {
  crisisHelp: 'Struggling? Find someone to talk to now',
  underReview: 'Under review',
  underReviewMessage: 'This was reported. Only you can see it until a moderator has had a look.',
} as const;

export const moderationErrors = {
  blocked_word: '“{{word}}” can’t be used in public. Please reword it.',
} as const;
