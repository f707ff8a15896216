export { DaysScreen as default } from '@/screens/days/DaysScreen';
