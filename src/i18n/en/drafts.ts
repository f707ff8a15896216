export const drafts = {} as const;

export const draftsErrors = {
  draft_conflict: 'This draft was changed on another phone.',
  letter_already_sent: 'This letter has already been sent.',
  invalid_recipient: 'Choose the recipient again.',
  missing_recipient: 'Choose who this letter is for.',
  unreachable_recipient: 'You can no longer write to this recipient. Choose another.',
  empty_letter: 'The letter is still blank.',
  schedule_too_soon: 'Pick a time at least {{minutes}} minutes from now.',
  schedule_too_late: 'Pick a time within the next {{years}} years.',
  letter_already_delivered: 'This letter has just been delivered.',
  too_many_photos: 'A letter holds up to {{limit}} photos.',
  audio_too_long: 'That makes {{seconds}} seconds of voice. A letter holds up to {{limit}}.',
  video_too_long: 'That makes {{seconds}} seconds of video. A letter holds up to {{limit}}.',
  letter_too_large: 'That makes {{megabytes}} MB. A letter holds up to {{limit}} MB.',
} as const;
