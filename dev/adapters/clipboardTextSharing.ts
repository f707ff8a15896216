import { setStringAsync } from 'expo-clipboard';

import type { ShareText } from '@/services/textSharing';

import { showSystemBanner } from './systemBanner';

export const shareTextToClipboard: ShareText = async (text) => {
  await setStringAsync(text);
  showSystemBanner('Copied for sharing', text);
};
