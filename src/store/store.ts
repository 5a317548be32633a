import {
  combineSlices,
  configureStore,
  createReducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { StorageDevice } from '../services/storage';
import { clickerSlice, logClicks } from './clicker';
import { allDataDeleted } from './events';
import { openRecord, type Snapshot } from './record/record';
import {
  damageFound,
  recordSlice,
  saveFailed,
  saveSucceeded,
} from './record/slice';
import { settingsSlice } from './settings';
import { todaySlice } from './today';
import { trainingSlice } from './training/slice';
import { whistleSlice } from './whistle/slice';

const RETRY_SAVE_MS = 5000;

const reducer = combineSlices(
  settingsSlice,
  whistleSlice,
  trainingSlice,
  clickerSlice,
  todaySlice,
  recordSlice,
  {
    deletions: createReducer(0, builder =>
      builder.addCase(allDataDeleted, count => count + 1),
    ),
  },
);

export type State = ReturnType<typeof reducer>;
export type Thunk = ThunkAction<void, State, unknown, UnknownAction>;

/** Resolves with the owner's record loaded; rejects having written nothing. */
export async function openStore(device: StorageDevice) {
  const record = await openRecord(device);

  let retry: ReturnType<typeof setTimeout> | undefined;
  async function save(snapshot?: Snapshot) {
    try {
      await record.save(snapshot);
      store.dispatch(saveSucceeded());
    } catch {
      store.dispatch(saveFailed());
      clearTimeout(retry);
      retry = setTimeout(() => save(), RETRY_SAVE_MS);
    }
  }

  // redux-persist restores the state and notices changes. On its own it keeps
  // one growing row and overwrites it after a bad read, so the record stands
  // between it and the device.
  const persistence = {
    key: 'record',
    whitelist: [
      'settings',
      'whistle',
      'training',
      'deletions',
    ] satisfies (keyof Snapshot)[],
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => record.stored,
      setItem: (_: string, snapshot: Snapshot) => save(snapshot),
      removeItem: () => Promise.reject(new Error('Dispatch allDataDeleted')),
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistence, reducer),
    // Both checks walk every log on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    resolve => {
      const started = persistStore(store, null, () => resolve(started));
    },
  );
  if (record.foundDamage) {
    store.dispatch(damageFound());
  }

  async function saveNow() {
    await persistor.flush();
    await save();
  }

  /** For when the owner leaves the app, after which no timer may run. */
  function putAway() {
    store.dispatch(logClicks());
    return saveNow();
  }

  return { store, saveNow, putAway };
}

export type OpenStore = Awaited<ReturnType<typeof openStore>>;
