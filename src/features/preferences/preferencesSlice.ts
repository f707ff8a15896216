import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changeLanguage } from 'i18next';

import { type AppLanguage, getSystemLanguage } from '@/i18n';
import type { AppThunk } from '@/store';

const STORAGE_KEY = 'preferences';

/** Settings of the phone rather than of an account. */
export interface Preferences {
  language: AppLanguage | 'system';
  appearance: 'light' | 'dark' | 'system';
}

const initialState: Preferences = { language: 'system', appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({ ...state, ...action.payload }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { selectPreferences } = preferencesSlice.selectors;

export const updatePreferences =
  (changes: Partial<Preferences>): AppThunk =>
  async (dispatch, getState) => {
    dispatch(preferencesSlice.actions.preferencesChanged(changes));
    const preferences = selectPreferences(getState());
    await changeLanguage(preferences.language === 'system' ? getSystemLanguage() : preferences.language);
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  };

export const restorePreferences = (): AppThunk => async (dispatch) => {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) await dispatch(updatePreferences(JSON.parse(json)));
};
