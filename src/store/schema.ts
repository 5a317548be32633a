import * as v from 'valibot';
import type { CalendarDay } from '../utils/calendarDay';
import { MAX_HZ, MIN_HZ } from '../utils/frequencyScale';
import { MAX_PULSE_MS, MIN_PULSE_MS, TONE_MODES } from '../utils/tone';
import { DAYS_PER_PROGRAM, PROGRAM_IDS } from './programs';

// These schemas check what is stored and give its types. A change to any of
// them changes the stored format: see docs/storage.md.

const whole = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  v.custom<number>(
    value =>
      Number.isInteger(value) &&
      (value as number) >= least &&
      (value as number) <= most,
  );

const textLike = <Text extends string>(pattern: RegExp) =>
  v.custom<Text>(value => typeof value === 'string' && pattern.test(value));

const programId = v.picklist(PROGRAM_IDS);

const everyLog = {
  id: v.string(),
  date: textLike<CalendarDay>(v.ISO_DATE_REGEX),
  startedAt: textLike(v.ISO_TIMESTAMP_REGEX),
  durationSec: whole(0),
  clicks: whole(0),
};

export const BEST_RATING = 5;

const programLog = v.object({
  kind: v.literal('program'),
  ...everyLog,
  programId,
  day: whole(1, DAYS_PER_PROGRAM),
  /** How many times the program had been reset when this was trained. */
  round: whole(0),
  reps: whole(0),
  rating: v.nullable(whole(1, BEST_RATING)),
  note: v.string(),
});

const freeLog = v.object({ kind: v.literal('free'), ...everyLog });

export const logSchema = v.union([programLog, freeLog]);

export const roundsSchema = v.pipe(
  // To valibot an array is a record too, but a reset could not be saved in one.
  v.custom<object>(value => !Array.isArray(value)),
  v.record(programId, whole(0)),
);

export const settingsSchema = v.object({
  dogName: v.string(),
  volumeCap: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  haptics: v.boolean(),
  onboarded: v.boolean(),
});

const tone = v.object({
  mode: v.picklist(TONE_MODES),
  freqHz: whole(MIN_HZ, MAX_HZ),
  sweepToHz: v.nullable(whole(MIN_HZ, MAX_HZ)),
  pulseOnMs: whole(MIN_PULSE_MS, MAX_PULSE_MS),
  pulseOffMs: whole(MIN_PULSE_MS, MAX_PULSE_MS),
});

export const whistleSchema = v.object({
  tone,
  trigger: v.picklist(['hold', 'toggle']),
  favorites: v.array(tone),
});

export type ProgramLog = v.InferOutput<typeof programLog>;
export type Log = v.InferOutput<typeof logSchema>;
export type Rounds = v.InferOutput<typeof roundsSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Whistle = v.InferOutput<typeof whistleSchema>;
