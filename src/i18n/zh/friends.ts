export const friends = {
  title: '好友',
  rowHint: '通过 ID 或二维码添加',
  newRequests_other: '{{count}} 条新请求',
  block: '屏蔽',
  blockTitle: '屏蔽 {{nickname}}？',
  blockMessage: '这会解除好友关系、关闭你们共有的亲密账户，并互相隐藏帖子和消息。对方不会收到通知。',
  blocked: '已屏蔽 {{nickname}}',
};

export const friendsErrors = {
  unknown_public_id: '没有找到这个 ID，请和朋友核对一下。',
  own_public_id: '这是你自己的 ID。',
  blocked_by_caller: '你已屏蔽此人，请先在设置中解除屏蔽。',
};
