import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';

import { draftListener } from '@/features/drafts/draftPersistence';
import { draftsSlice } from '@/features/drafts/draftsSlice';
import { preferencesSlice } from '@/features/preferences/preferencesSlice';
import { sessionSlice } from '@/features/session/sessionSlice';
import type { DeviceAdapters } from '@/services/DeviceAdaptersContext';

export interface ThunkDependencies {
  adapters: DeviceAdapters;
  queryClient: QueryClient;
}

const rootReducer = combineSlices(draftsSlice, sessionSlice, preferencesSlice);

export function createStore(dependencies: ThunkDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }).prepend(draftListener.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
