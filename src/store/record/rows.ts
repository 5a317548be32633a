import * as v from '@badrap/valita';
import {
  logSchema,
  roundsSchema,
  type Settings,
  settingsSchema,
  type Whistle,
  whistleSchema,
} from '../schema';
import { settingsSlice } from '../settings';
import { type Page, type Training, trainingSlice } from '../training/slice';
import { whistleSlice } from '../whistle/slice';

// How the stored part of the state maps to rows. docs/storage.md has the format.

const FORMAT_VERSION = 1;
const PAGE_KEY = /^logs\/([1-9]\d{0,8})$/;

export type Stored = {
  settings: Settings;
  whistle: Whistle;
  training: Training;
};

export class NewerFormatError extends Error {}

/** Each row's data by key. Unchanged data keeps its identity. */
export const rowsOf = ({ settings, whistle, training }: Stored) =>
  new Map<string, unknown>([
    ...training.pages.map(
      ({ number, logs }) => [`logs/${number}`, logs] as const,
    ),
    ['rounds', training.rounds],
    ['settings', settings],
    ['whistle', whistle],
  ]);

export const encodeRow = (data: unknown) =>
  JSON.stringify({ version: FORMAT_VERSION, data });

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const fits = <Data>(schema: v.Type<Data>, value: unknown): value is Data =>
  schema.try(value, { mode: 'passthrough' }).ok;

const envelope = v.object({
  version: v.number(),
  data: v.unknown().optional(),
});

/** A row's data, or undefined if the row is not in this format. */
function unwrap(text: string) {
  const row = parsed(text);
  if (!fits(envelope, row)) {
    return undefined;
  }
  if (row.version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  return row.version === FORMAT_VERSION ? row.data : undefined;
}

/** Rebuilds the state from whatever is sound, and names the damaged rows. */
export function decodeRows(rows: Map<string, string>) {
  const data = new Map([...rows].map(([key, text]) => [key, unwrap(text)]));
  const damaged: string[] = [];

  function read<Data>(key: string, schema: v.Type<Data>, otherwise: Data) {
    const value = data.get(key);
    if (fits(schema, value)) {
      return value;
    }
    if (data.has(key)) {
      damaged.push(key);
    }
    return otherwise;
  }

  const pages: Page[] = [];
  for (const [key, value] of data) {
    const number = Number(PAGE_KEY.exec(key)?.[1]);
    if (number) {
      const logs = Array.isArray(value)
        ? value.filter(log => fits(logSchema, log))
        : [];
      if (!Array.isArray(value) || logs.length < value.length) {
        damaged.push(key);
      }
      // Frozen here, or the first save would walk every log to freeze it.
      pages.push(Object.freeze({ number, logs }));
    }
  }
  pages.sort((a, b) => a.number - b.number);

  const stored: Stored = {
    settings: read('settings', settingsSchema, {
      ...settingsSlice.getInitialState(),
      // Whoever has stored anything is past the first launch.
      onboarded: rows.size > 0,
    }),
    whistle: read('whistle', whistleSchema, whistleSlice.getInitialState()),
    training: {
      pages,
      rounds: read(
        'rounds',
        roundsSchema,
        trainingSlice.getInitialState().rounds,
      ),
    },
  };
  return { stored, damaged };
}
