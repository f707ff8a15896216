export { CaseLetterScreen as default } from '@/screens/moderation/CaseLetterScreen';
