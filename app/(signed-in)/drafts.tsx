export { DraftsScreen as default } from '@/screens/drafts/DraftsScreen';
