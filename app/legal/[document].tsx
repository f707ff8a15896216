export { LegalScreen as default } from '@/screens/auth/LegalScreen';
