export { NewNoteScreen as default } from '@/screens/intimateAccounts/NewNoteScreen';
