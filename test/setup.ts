import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { initializeI18n } from '@/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-audio', () => require('./fakeExpoAudio'));
jest.mock('expo-video', () => require('./fakeExpoVideo'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

initializeI18n();
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
