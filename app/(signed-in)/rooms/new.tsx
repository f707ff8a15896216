export { NewRoomScreen as default } from '@/screens/rooms/NewRoomScreen';
