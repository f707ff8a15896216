export { PostScreen as default } from '@/screens/explore/PostScreen';
