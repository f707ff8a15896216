export { AuthorScreen as default } from '@/screens/explore/AuthorScreen';
