export const friends = {
  title: 'Friends',
  rowHint: 'Add someone by ID or QR code',
  newRequests_one: '{{count}} new request',
  newRequests_other: '{{count}} new requests',
  block: 'Block',
  blockTitle: 'Block {{nickname}}?',
  blockMessage:
    'This ends your friendship, closes the intimate accounts you share, and hides your posts and messages from each other. They won’t be told.',
  blocked: '{{nickname}} is blocked',
} as const;

export const friendsErrors = {
  unknown_public_id: 'Nobody has that ID. Check it with your friend.',
  own_public_id: 'That’s your own ID.',
  blocked_by_caller: 'You’ve blocked this person. Unblock them in Settings first.',
} as const;
