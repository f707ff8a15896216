export { HistoricalLetterScreen as default } from '@/screens/moderation/HistoricalLetterScreen';
