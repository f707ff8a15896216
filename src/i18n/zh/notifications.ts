export const notifications = {
  title: '通知',
  channelName: '来信与提醒',
  offerTitle: '来信时提醒你？',
  offers: {
    letterSent: '有信寄到时我们会告诉你，哪怕是多年以后。通知里不会显示信的内容。',
    friendAdded: '好友通过请求或来信时我们会告诉你。通知里不会显示信的内容。',
    dayAdded: '我们会在上午 9:00 提醒你写信，有来信时也会告诉你。',
  },
  turnOn: '开启通知',
  turnOnShort: '开启',
  notNow: '暂不',
  offMessage: '这部手机的通知尚未开启。',
  categories: {
    letters: { title: '信件', hint: '收到来信或信件未能送达时' },
    people: { title: '亲友', hint: '好友请求和亲密账户' },
    money: { title: '钱款与订单', hint: '红包、退款和物流' },
    community: { title: '发现与青鸟', hint: '评论、回答和感谢' },
    rooms: { title: '留言室', hint: '一起走路的朋友发来的新消息' },
  },
};
