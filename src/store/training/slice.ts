import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { allDataDeleted, clicksLogged } from '../events';
import type { ProgramId } from '../programs';
import type { Log, ProgramLog, Rounds } from '../schema';

const LOGS_PER_PAGE = 50;

/** Logs in the order written. Each page is stored as one small row. */
export type Page = { number: number; logs: Log[] };

export type Training = { pages: Page[]; rounds: Rounds };

const initialState: Training = { pages: [], rounds: {} };

function append({ pages }: Training, log: Log) {
  const last = pages.at(-1);
  if (last && last.logs.length < LOGS_PER_PAGE) {
    last.logs.push(log);
  } else {
    pages.push({ number: (last?.number ?? 0) + 1, logs: [log] });
  }
}

/** A session's log is the newest one for as long as its summary is open. */
function newestLog({ pages }: Training, id: string) {
  const log = pages.at(-1)?.logs.at(-1);
  return log?.id === id ? log : undefined;
}

type Review = Pick<ProgramLog, 'id' | 'rating' | 'note'>;

export const trainingSlice = createSlice({
  name: 'training',
  initialState,
  reducers: {
    sessionFinished(state, { payload }: PayloadAction<ProgramLog>) {
      if (!newestLog(state, payload.id)) {
        append(state, payload);
      }
    },
    sessionReviewed(state, { payload }: PayloadAction<Review>) {
      const log = newestLog(state, payload.id);
      if (log?.kind === 'program') {
        log.rating = payload.rating;
        log.note = payload.note.trim();
      }
    },
    programReset(
      state,
      { payload }: PayloadAction<{ programId: ProgramId; round: number }>,
    ) {
      state.rounds[payload.programId] = payload.round + 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clicksLogged, (state, { payload }) => append(state, payload))
      .addCase(allDataDeleted, () => initialState),
});

export const { sessionFinished, sessionReviewed, programReset } =
  trainingSlice.actions;
