export const intimate = {};

export const intimateErrors = {
  invalid_due_date: '请选择未来 {{months}} 个月内的预产期。',
  intimate_account_closed: '这个账户已关闭，只能阅读。',
  intimate_account_not_closed: '请先关闭这个账户，再删除。',
  intimate_account_activated: '这个账户已经激活了。',
  intimate_account_not_activated: '这个账户还没有激活。',
  wrong_activation_code: '激活码不正确。请核对一下，或向对方要最新的激活码。',
  used_activation_code: '这个激活码已被使用。',
  expired_activation_code: '这个激活码已过期。激活码 {{days}} 天内有效，请向对方要一个新的。',
  own_activation_code: '这是你自己的激活码，请把它交给对方。',
  activation_undo_expired: '只能在激活后 {{days}} 天内撤销。',
  heart_limit_reached: '今天的 {{limit}} 颗心已经送完了，明天再来吧。',
};
