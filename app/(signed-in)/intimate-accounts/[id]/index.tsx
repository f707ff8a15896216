export { AccountScreen as default } from '@/screens/intimateAccounts/AccountScreen';
