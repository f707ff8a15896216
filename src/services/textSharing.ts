import { Share } from 'react-native';

export type ShareText = (text: string) => Promise<void>;

export const shareTextWithSystem: ShareText = async (message) => {
  await Share.share({ message });
};
