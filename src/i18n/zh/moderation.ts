export const moderation = {
  crisisHelp: '撑不住的时候，现在就找人聊聊',
  underReview: '审核中',
  underReviewMessage: '这条内容被举报了。管理员审核之前，只有你能看到。',
};

export const moderationErrors = {
  blocked_word: '公开内容中不能使用“{{word}}”，请换个说法。',
};
