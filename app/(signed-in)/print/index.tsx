export { PrintScreen as default } from '@/screens/goods/PrintScreen';
