export { RedEnvelopeScreen as default } from '@/screens/redEnvelopes/RedEnvelopeScreen';
