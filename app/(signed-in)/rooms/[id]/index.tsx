export { RoomScreen as default } from '@/screens/rooms/RoomScreen';
