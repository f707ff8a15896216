export { NotificationSettingsScreen as default } from '@/screens/settings/NotificationSettingsScreen';
