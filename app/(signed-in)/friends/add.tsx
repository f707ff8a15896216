export { AddFriendScreen as default } from '@/screens/friends/AddFriendScreen';
