export { MailboxScreen as default } from '@/screens/mailbox/MailboxScreen';
