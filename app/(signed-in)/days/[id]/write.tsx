export { ReminderTargetScreen as default } from '@/screens/days/ReminderTargetScreen';
