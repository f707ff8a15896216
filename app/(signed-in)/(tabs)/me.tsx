export { MeScreen as default } from '@/screens/profile/MeScreen';
