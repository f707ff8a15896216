export { AccountListScreen as default } from '@/screens/intimateAccounts/AccountListScreen';
