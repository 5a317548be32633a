import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_TONE, isAmong, soundsSame, type Tone } from '../../utils/tone';
import { allDataDeleted } from '../events';
import type { Whistle } from '../schema';

const MOST_FAVORITES = 5;

const initialState: Whistle = {
  tone: DEFAULT_TONE,
  trigger: 'hold',
  favorites: [],
};

export const isFavorite = ({ tone, favorites }: Whistle) =>
  isAmong(favorites, tone);

export const hasNoRoomForFavorite = (whistle: Whistle) =>
  !isFavorite(whistle) && whistle.favorites.length >= MOST_FAVORITES;

export const whistleSlice = createSlice({
  name: 'whistle',
  initialState,
  reducers: {
    toneChanged(state, { payload }: PayloadAction<Partial<Tone>>) {
      Object.assign(state.tone, payload);
    },
    triggerChosen(state, { payload }: PayloadAction<Whistle['trigger']>) {
      state.trigger = payload;
    },
    starPressed(state) {
      if (isFavorite(state)) {
        state.favorites = state.favorites.filter(
          favorite => !soundsSame(favorite, state.tone),
        );
      } else if (!hasNoRoomForFavorite(state)) {
        state.favorites.push({ ...state.tone });
      }
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { toneChanged, triggerChosen, starPressed } = whistleSlice.actions;
