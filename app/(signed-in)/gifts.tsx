export { GiftScreen as default } from '@/screens/goods/GiftScreen';
