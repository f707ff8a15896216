export { EditDayScreen as default } from '@/screens/days/EditDayScreen';
