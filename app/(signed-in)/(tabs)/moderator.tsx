export { ModeratorScreen as default } from '@/screens/moderation/ModeratorScreen';
