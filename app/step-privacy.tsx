export { StepPrivacyScreen as default } from '@/screens/steps/StepPrivacyScreen';
