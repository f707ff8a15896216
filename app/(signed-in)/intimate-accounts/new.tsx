export { NewAccountScreen as default } from '@/screens/intimateAccounts/NewAccountScreen';
