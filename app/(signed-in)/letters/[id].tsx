export { LetterScreen as default } from '@/screens/letter/LetterScreen';
