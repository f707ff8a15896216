export { EditAccountScreen as default } from '@/screens/intimateAccounts/EditAccountScreen';
