export const drafts = {};

export const draftsErrors = {
  draft_conflict: '这份草稿已在另一部手机上修改过。',
  letter_already_sent: '这封信已经寄出了。',
  invalid_recipient: '请重新选择收信人。',
  missing_recipient: '请选择收信人。',
  unreachable_recipient: '你已无法给这位收信人写信，请另选一位。',
  empty_letter: '信还是空白的。',
  schedule_too_soon: '请选择至少 {{minutes}} 分钟之后的时间。',
  schedule_too_late: '请选择 {{years}} 年之内的时间。',
  letter_already_delivered: '这封信刚刚已经送达。',
  too_many_photos: '一封信最多放 {{limit}} 张照片。',
  audio_too_long: '语音共 {{seconds}} 秒，一封信最多 {{limit}} 秒。',
  video_too_long: '视频共 {{seconds}} 秒，一封信最多 {{limit}} 秒。',
  letter_too_large: '总大小为 {{megabytes}} MB，一封信最多 {{limit}} MB。',
};
