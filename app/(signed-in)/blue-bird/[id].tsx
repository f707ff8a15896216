export { WorryScreen as default } from '@/screens/worries/WorryScreen';
