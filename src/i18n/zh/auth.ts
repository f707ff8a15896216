export const auth = {
  tagline: '值得珍藏的信。',
  phone: {
    tab: '手机号',
    label: '手机号码',
    hint: '我们会发送 6 位短信验证码，无需密码。',
    change: '换一个手机号',
  },
  email: {
    tab: '邮箱',
    label: '邮箱地址',
    hint: '我们会发送 6 位邮件验证码，无需密码。',
    change: '换一个邮箱',
  },
  callingCode: '国家代码：{{country}}',
  sendCode: '发送验证码',
  wait: '获取验证码太频繁，请在 {{time}} 后重试。',
  codeTitle: '输入验证码',
  codeSentTo: '已发送至 {{contact}}',
  codeLabel: '6 位验证码',
  codeHint: '验证码 10 分钟内有效，仅可使用一次。',
  continue: '继续',
  resend: '重新发送',
  resendIn: '{{time}} 后可重新发送',
  resent: '新的验证码已发送',
  termsNotice: '继续即表示你同意<terms>《服务条款》</terms>和<privacy>《隐私政策》</privacy>。',
};

export const authErrors = {
  invalid_phone: '这不像是有效的手机号，请检查号码和国家代码。',
  invalid_email: '这不像是有效的邮箱地址，请检查拼写。',
  wrong_code: '验证码不正确，还可以再试 {{count}} 次。',
  expired_code: '验证码已失效，请重新获取。',
  contact_taken: '它已被另一个 Waxwing 账号使用。',
};
