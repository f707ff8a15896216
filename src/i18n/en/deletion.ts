export const deletion = {
 "title": "Delete account",
 "subtitle": "This can’t be undone. Here is what it means for you.",
 "beforeYouGo": "Before you go",
 "exportHint": "Keep a copy of all your letters",
 "handOver": "Hand over “{{name}}”",
 "handOverHint": "Give someone its activation code, or its history is deleted",
 "withdraw": "Withdraw {{amount}}",
 "withdrawHint": "Your wallet has to be empty",
 "effects": "What happens",
 "scheduled_one": "{{count}} scheduled letter will never arrive",
 "scheduled_other": "{{count}} scheduled letters will never arrive",
 "drafts_one": "{{count}} draft is deleted",
 "drafts_other": "{{count}} drafts are deleted",
 "removed": "Your personal data is deleted",
 "removedHint": "Contact details, addresses, avatar, Mailbox, links, days, steps, worries, comments and messages",
 "kept": "Letters you sent stay with their readers",
 "keptHint": "They show as from “Deleted account”, as do activated intimate accounts",
 "choices": "Your choice",
 "deletePosts_one": "Delete my Explore post too",
 "deletePosts_other": "Delete my {{count}} Explore posts too",
 "deletePostsHint": "Otherwise posts stay, without your name",
 "forfeit": "Give up my balance of {{amount}}",
 "forfeitHint": "Instead of withdrawing it",
 "blockers": {
  "envelope": "A red envelope of yours is still open. Come back once it’s claimed or has expired, within 24 hours.",
  "payout": "A withdrawal is on its way. Come back once it has arrived.",
  "refund": "A refund is on its way to your card. Come back once it has gone through.",
  "shipment": "A gift or printed letter is in the post. Come back once it’s delivered."
 },
 "refund": {
  "button": "Refund {{amount}} and continue",
  "title": "Refund your undelivered items?",
  "message": "Red envelopes return to your wallet, and gifts and printing to your card. Their scheduled letters go back to Drafts. Your account isn’t deleted yet.",
  "confirm": "Refund them"
 },
 "delete": {
  "button": "Delete my account",
  "title": "Delete your account for good?",
  "message": "Your Mailbox, drafts and scheduled letters can’t be brought back, not even by us.",
  "confirm": "Delete for good"
 },
 "deleted": "Your account is deleted",
 "refundStarted": "Your refunds are on their way",
} as const;

export const deletionErrors = {
 "transfer_in_flight": "A payment or shipment is still under way. You can delete your account once it has finished.",
 "wallet_not_empty": "Your wallet still has money in it. Withdraw it, or choose to give it up.",
} as const;
