export { ActivateScreen as default } from '@/screens/intimateAccounts/ActivateScreen';
