export const auth = {} as const;

export const authErrors = {
  invalid_phone: 'That doesn’t look like a phone number. Check the digits and the country code.',
  invalid_email: 'That doesn’t look like an e-mail address. Check it for typos.',
  wrong_code: 'That code isn’t right. Tries left: {{count}}.',
  expired_code: 'That code no longer works. Ask for a new one.',
  contact_taken: 'Another Waxwing account already uses this.',
} as const;
