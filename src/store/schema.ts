import * as v from '@badrap/valita';
import type { CalendarDay } from '../utils/calendarDay';
import { MAX_HZ, MIN_HZ } from '../utils/frequencyScale';
import { MAX_PULSE_MS, MIN_PULSE_MS, TONE_MODES } from '../utils/tone';
import { DAYS_PER_PROGRAM, PROGRAM_IDS } from './programs';

// These schemas check what is stored and give its types. A change to any of
// them changes the stored format: see docs/storage.md.

const whole = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  v
    .number()
    .assert(
      value => Number.isInteger(value) && value >= least && value <= most,
    );

const oneOf = <Word extends string>(words: readonly Word[]) =>
  v.union(...words.map(word => v.literal(word)));

const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const INSTANT =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}(Z|[+-]\d\d:\d\d)$/;

const programId = oneOf(PROGRAM_IDS);

const everyLog = {
  id: v.string(),
  date: v.string().assert((text): text is CalendarDay => DAY.test(text)),
  startedAt: v.string().assert(text => INSTANT.test(text)),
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
  rating: whole(1, BEST_RATING).nullable(),
  note: v.string(),
});

const freeLog = v.object({ kind: v.literal('free'), ...everyLog });

export const logSchema = v.union(programLog, freeLog);

export const roundsSchema = v
  .record(whole(0))
  .assert(rounds => Object.keys(rounds).every(id => programId.try(id).ok));

export const settingsSchema = v.object({
  dogName: v.string(),
  volumeCap: v.number().assert(cap => cap >= 0 && cap <= 1),
  haptics: v.boolean(),
  onboarded: v.boolean(),
});

const tone = v.object({
  mode: oneOf(TONE_MODES),
  freqHz: whole(MIN_HZ, MAX_HZ),
  sweepToHz: whole(MIN_HZ, MAX_HZ).nullable(),
  pulseOnMs: whole(MIN_PULSE_MS, MAX_PULSE_MS),
  pulseOffMs: whole(MIN_PULSE_MS, MAX_PULSE_MS),
});

export const whistleSchema = v.object({
  tone,
  trigger: oneOf(['hold', 'toggle']),
  favorites: v.array(tone),
});

export type ProgramLog = v.Infer<typeof programLog>;
export type Log = v.Infer<typeof logSchema>;
export type Rounds = v.Infer<typeof roundsSchema>;
export type Settings = v.Infer<typeof settingsSchema>;
export type Whistle = v.Infer<typeof whistleSchema>;
