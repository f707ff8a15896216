export const auth = {
  tagline: 'Letters worth keeping.',
  phone: {
    tab: 'Phone',
    label: 'Phone number',
    hint: 'We’ll text you a 6-digit code. No password needed.',
    change: 'Use another number',
  },
  email: {
    tab: 'E-mail',
    label: 'E-mail address',
    hint: 'We’ll e-mail you a 6-digit code. No password needed.',
    change: 'Use another address',
  },
  callingCode: 'Country code: {{country}}',
  sendCode: 'Send code',
  wait: 'Too many codes were asked for. Try again in {{time}}.',
  codeTitle: 'Enter your code',
  codeSentTo: 'We sent it to {{contact}}',
  codeLabel: '6-digit code',
  codeHint: 'It works once, for 10 minutes.',
  continue: 'Continue',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{time}}',
  resent: 'A new code is on its way',
  termsNotice: 'By continuing you agree to the <terms>Terms</terms> and the <privacy>Privacy policy</privacy>.',
} as const;

export const authErrors = {
  invalid_phone: 'That doesn’t look like a phone number. Check the digits and the country code.',
  invalid_email: 'That doesn’t look like an e-mail address. Check it for typos.',
  wrong_code: 'That code isn’t right. Tries left: {{count}}.',
  expired_code: 'That code no longer works. Ask for a new one.',
  contact_taken: 'Another Waxwing account already uses this.',
} as const;
