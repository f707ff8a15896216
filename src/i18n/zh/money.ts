export const money = {};

export const moneyErrors = {
  insufficient_balance: '钱包余额不足。',
  envelope_already_claimed: '你已经领过这个红包了。',
  envelope_exhausted: '这个红包已被领完。',
  envelope_expired: '这个红包已过期。',
  too_many_shares: '每份红包至少需要 0.01。',
  item_already_paid: '这封信已有一份并已付款，移除后才能另选。',
  item_already_sent: '已经送出，无法撤回。',
  order_not_pending: '这笔订单已不在待支付状态。',
  payment_pending: '这封信还有一笔支付未完成，请完成支付或移除后再寄出。',
  payment_needed: '这封信里有未付款的内容，请付款或移除后再寄出。',
  envelope_recipient_invalid: '红包只能寄给好友或已激活的亲密账户。',
  printed_copy_required: '寄往邮寄地址的信需要打印，请先添加纸质信。',
  goods_schedule_too_late: '附带礼物或纸质信的信件，最多可提前一年定时。',
};
