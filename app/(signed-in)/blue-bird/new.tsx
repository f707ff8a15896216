export { NewWorryScreen as default } from '@/screens/worries/NewWorryScreen';
