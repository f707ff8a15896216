/** Red envelopes and the wallet card look the same in both themes, as physical objects do. */
export const RED_ENVELOPE_COLORS = {
  gradient: ['#BF3D33', '#9C2922'],
  settledGradient: ['#96574F', '#7E443E'],
  flap: '#D25749',
  lining: '#7C1D19',
  text: '#FFF3DC',
  gold: '#F0CF86',
  goldShade: '#D3A54A',
  onGold: '#7C1D19',
  note: '#FFFDF8',
  backdrop: '#3A100E',
  shadow: '0 12px 24px rgba(156, 41, 34, 0.28)',
} as const;

export const WALLET_COLORS = {
  gradient: ['#2B5A88', '#1B3755'],
  text: '#FFFFFF',
  mutedText: '#CFE0F1',
  button: 'rgba(255, 255, 255, 0.16)',
} as const;
