export { SearchScreen as default } from '@/screens/mailbox/SearchScreen';
