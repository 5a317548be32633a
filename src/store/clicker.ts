import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import { stampOf } from '../utils/calendarDay';
import { allDataDeleted, clicksLogged } from './events';
import type { Thunk } from './store';

const FEWEST_CLICKS_LOGGED = 10;

/** A longer gap between clicks is a break, and no part of the duration. */
const LONGEST_GAP_MS = 120_000;

type Clicker = {
  count: number;
  unlogged?: { clicks: number; firstAt: number; lastAt: number; ms: number };
};

const initialState: Clicker = { count: 0 };

export const clickerSlice = createSlice({
  name: 'clicker',
  initialState,
  reducers: {
    clicked(state, { payload: at }: PayloadAction<number>) {
      state.count += 1;
      state.unlogged ??= { clicks: 0, firstAt: at, lastAt: at, ms: 0 };
      const { unlogged } = state;
      const gap = at - unlogged.lastAt;
      unlogged.clicks += 1;
      unlogged.lastAt = at;
      unlogged.ms += gap > 0 && gap <= LONGEST_GAP_MS ? gap : 0;
    },
    counterCleared: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(clicksLogged, ({ count }) => ({ count }))
      .addCase(allDataDeleted, () => initialState),
});

export const { clicked } = clickerSlice.actions;

/** Turns the clicks not yet logged into one free log, if there are enough. */
export const logClicks = (): Thunk => (dispatch, getState) => {
  const { unlogged } = getState().clicker;
  if (unlogged && unlogged.clicks >= FEWEST_CLICKS_LOGGED) {
    dispatch(
      clicksLogged({
        kind: 'free',
        id: uuid(),
        ...stampOf(new Date(unlogged.firstAt)),
        durationSec: Math.round(unlogged.ms / 1000),
        clicks: unlogged.clicks,
      }),
    );
  }
};

export const resetCounter = (): Thunk => dispatch => {
  dispatch(logClicks());
  dispatch(clickerSlice.actions.counterCleared());
};
