export { ComposerScreen as default } from '@/screens/composer/ComposerScreen';
