import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted } from '../events';

/** What the owner needs to be told about the stored record. */
export const recordSlice = createSlice({
  name: 'record',
  initialState: { saveFailing: false, damageFound: false },
  reducers: {
    saveFailed(state) {
      state.saveFailing = true;
    },
    saveSucceeded(state) {
      state.saveFailing = false;
    },
    damageFound(state) {
      state.damageFound = true;
    },
    damageAcknowledged(state) {
      state.damageFound = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(allDataDeleted, state => {
      state.damageFound = false;
    }),
});

export const { saveFailed, saveSucceeded, damageFound, damageAcknowledged } =
  recordSlice.actions;
