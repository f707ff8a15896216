export { BlockedUsersScreen as default } from '@/screens/settings/BlockedUsersScreen';
