export { PrintPreviewScreen as default } from '@/screens/goods/PrintPreviewScreen';
