export const sharing = {
  link: {
    title: '信件链接',
    menuForWriter: '通过链接分享',
    recipientHint: '对方用浏览器就能读，无需安装应用',
    get: '获取链接',
    create: '生成链接',
    share: '分享链接',
    message: '我给你写了一封信：{{url}}',
    revoke: '关闭链接',
    revokeTitle: '关闭链接？',
    confirmRevoke: '关闭',
    revokeMessage: '持有链接的人将无法再查看，纸质信上的二维码也会失效。你可以重新生成链接。',
    takeDownMessage: '持有链接的人将无法再查看，纸质信上的二维码也会失效，写信人不能再生成新链接。你的这封信不受影响。',
    explanations: {
      forWriter: '信送达之后，任何持有链接的人都能在浏览器里阅读。页面不会显示地址、礼物或红包。',
      forRecipient: '写信人为这封信生成了链接，任何持有链接的人都能在浏览器里阅读。',
      none: '这封信没有链接。如果写信人生成了链接，你可以在这里关闭它。',
      takenDown: '收信人或管理员已关闭这封信的链接。',
    },
  },
  export: {
    title: '导出全部内容',
    subtitle: '一个 ZIP 文件，用任何浏览器都能打开，无需应用或网络，完全免费。',
    contents: {
      letters: {
        title: '每一封信，原样保留',
        hint: '收到的、寄出的、定时的和草稿，还有亲密账户',
      },
      media: {
        title: '照片、语音、视频和手写',
        hint: '都是在哪里都能打开的普通文件',
      },
      data: {
        title: 'JSON 格式的数据',
        hint: '日子、好友、订单、步数等',
      },
    },
    start: '开始导出',
    restart: '重新导出',
    building: '正在打包你的信… {{percent}}%',
    buildingHint: '可以先离开这个页面，完成后我们会通知你。',
    ready: '{{megabytes}} MB · 生成于 {{createdAt}} · 保留至 {{expiresAt}}',
    download: '保存或分享 ZIP 文件',
    failed: '导出未能完成。你的信没有受到影响，请重试。',
  },
};

export const sharingErrors = {
  link_taken_down: '收信人或管理员已关闭这封信的链接。',
};
