export const auth = {};

export const authErrors = {
  invalid_phone: '这不像是有效的手机号，请检查号码和国家代码。',
  invalid_email: '这不像是有效的邮箱地址，请检查拼写。',
  wrong_code: '验证码不正确，还可以再试 {{count}} 次。',
  expired_code: '验证码已失效，请重新获取。',
  contact_taken: '它已被另一个 Waxwing 账号使用。',
};
