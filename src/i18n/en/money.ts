export const money = {} as const;

export const moneyErrors = {
  insufficient_balance: 'That’s more than your wallet holds.',
  envelope_already_claimed: 'You’ve already claimed this red envelope.',
  envelope_exhausted: 'Every share of this red envelope has been claimed.',
  envelope_expired: 'This red envelope has expired.',
  too_many_shares: 'The amount must be at least 0.01 for each share.',
  item_already_paid: 'This letter already has one, and it’s paid for. Remove it to choose another.',
  item_already_sent: 'This has already been sent, so it can’t be taken back.',
  order_not_pending: 'This order is no longer waiting for payment.',
  payment_pending: 'A payment for this letter isn’t finished. Complete it or remove the item, then send.',
  payment_needed: 'Something in this letter isn’t paid for. Pay for it or remove it, then send.',
  envelope_recipient_invalid: 'A red envelope can go to a friend or to an activated intimate account.',
  printed_copy_required: 'A letter to a postal address needs a printed copy. Add one, then send.',
  goods_schedule_too_late: 'A letter with a gift or a printed copy can be scheduled up to a year ahead.',
} as const;
