export { PublishScreen as default } from '@/screens/explore/PublishScreen';
