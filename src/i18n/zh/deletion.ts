export const deletion = {
 "title": "注销账号",
 "subtitle": "注销后无法恢复。请先看看会发生什么。",
 "beforeYouGo": "离开之前",
 "exportHint": "为所有的信留一份副本",
 "handOver": "移交“{{name}}”",
 "handOverHint": "把激活码交给对方，否则其中的记录会被删除",
 "withdraw": "提现 {{amount}}",
 "withdrawHint": "钱包需要清空",
 "effects": "会发生什么",
 "scheduled_other": "{{count}} 封定时信将永远不会送达",
 "drafts_other": "{{count}} 份草稿将被删除",
 "removed": "你的个人信息将被删除",
 "removedHint": "联系方式、地址、头像、信箱、链接、日子、步数、烦恼、评论和消息",
 "kept": "寄出的信仍归收信人所有",
 "keptHint": "署名会显示为“已注销的账号”，已激活的亲密账户也是如此",
 "choices": "由你决定",
 "deletePosts_other": "同时删除我在“发现”中的 {{count}} 篇帖子",
 "deletePostsHint": "否则帖子会匿名保留",
 "forfeit": "放弃 {{amount}} 的余额",
 "forfeitHint": "不再提现",
 "blockers": {
  "envelope": "你还有红包未被领完，请在领完或过期后（24 小时内）再来。",
  "payout": "有一笔提现正在处理，请到账后再来。",
  "refund": "有一笔退款正在退回银行卡，请完成后再来。",
  "shipment": "有礼物或纸质信正在寄送，请送达后再来。"
 },
 "refund": {
  "button": "退款 {{amount}} 并继续",
  "title": "退还尚未送达的项目？",
  "message": "红包退回钱包，礼物和打印费退回银行卡，相关的定时信会回到草稿箱。此时还不会注销账号。",
  "confirm": "退款"
 },
 "delete": {
  "button": "注销我的账号",
  "title": "永久注销账号？",
  "message": "你的信箱、草稿和定时信将无法找回，我们也无能为力。",
  "confirm": "永久注销"
 },
 "deleted": "账号已注销",
 "refundStarted": "退款正在处理",
};

export const deletionErrors = {
 "transfer_in_flight": "还有付款或物流在进行中，结束后才能注销账号。",
 "wallet_not_empty": "钱包里还有余额，请先提现或选择放弃。",
};
