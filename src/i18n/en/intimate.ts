export const intimate = {} as const;

export const intimateErrors = {
  invalid_due_date: 'Pick a due date within the next {{months}} months.',
  intimate_account_closed: 'This account is closed, so it can only be read.',
  intimate_account_not_closed: 'Close this account before deleting it.',
  intimate_account_activated: 'This account has already been activated.',
  intimate_account_not_activated: 'This account hasn’t been activated yet.',
  wrong_activation_code: 'That code doesn’t match any account. Check it, or ask for the latest one.',
  used_activation_code: 'That code has already been used.',
  expired_activation_code: 'That code has expired. Codes last {{days}} days, so ask for a new one.',
  own_activation_code: 'That’s your own code. Give it to the person the account is for.',
  activation_undo_expired: 'An activation can only be undone in its first {{days}} days.',
  heart_limit_reached: 'You’ve sent today’s {{limit}} hearts. There are more tomorrow.',
} as const;
