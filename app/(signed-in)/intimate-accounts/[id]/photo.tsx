export { NewPhotoScreen as default } from '@/screens/intimateAccounts/NewPhotoScreen';
