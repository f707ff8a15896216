export { PreviewScreen as default } from '@/screens/composer/PreviewScreen';
