export { StepsScreen as default } from '@/screens/steps/StepsScreen';
