export { BlueBirdScreen as default } from '@/screens/worries/BlueBirdScreen';
