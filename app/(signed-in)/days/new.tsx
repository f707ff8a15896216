export { NewDayScreen as default } from '@/screens/days/NewDayScreen';
