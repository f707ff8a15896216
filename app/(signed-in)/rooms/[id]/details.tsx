export { RoomDetailsScreen as default } from '@/screens/rooms/RoomDetailsScreen';
