import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { tidyName } from '../utils/text';
import { allDataDeleted } from './events';
import type { Settings } from './schema';

const initialState: Settings = {
  dogName: '',
  volumeCap: 0.5,
  haptics: true,
  onboarded: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    onboardingFinished(state) {
      state.onboarded = true;
    },
    dogNamed(state, { payload }: PayloadAction<string>) {
      state.dogName = tidyName(payload);
    },
    volumeCapChanged(state, { payload }: PayloadAction<number>) {
      state.volumeCap = payload;
    },
    hapticsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.haptics = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(allDataDeleted, () => ({
      ...initialState,
      onboarded: true,
    })),
});

export const {
  onboardingFinished,
  dogNamed,
  volumeCapChanged,
  hapticsSwitched,
} = settingsSlice.actions;
