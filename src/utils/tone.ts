import { MAX_HZ } from './frequencyScale';
import { shortHz } from './frequencyText';

export const TONE_MODES = ['steady', 'pulse', 'sweep'] as const;
export const MIN_PULSE_MS = 50;
export const MAX_PULSE_MS = 1000;

export type Tone = {
  mode: (typeof TONE_MODES)[number];
  freqHz: number;
  /** Null until the owner chooses an end: it then follows the start. */
  sweepToHz: number | null;
  pulseOnMs: number;
  pulseOffMs: number;
};

export const DEFAULT_TONE: Tone = {
  mode: 'steady',
  freqHz: 2000,
  sweepToHz: null,
  pulseOnMs: 200,
  pulseOffMs: 200,
};

export const sweepEndHz = ({ freqHz, sweepToHz }: Tone) =>
  sweepToHz ?? Math.round(freqHz * 1.5 > MAX_HZ ? freqHz / 1.5 : freqHz * 1.5);

const highestHz = (tone: Tone) =>
  tone.mode === 'sweep' ? Math.max(tone.freqHz, sweepEndHz(tone)) : tone.freqHz;

/** `5.7 kHz pulse`. Two tones share a name only when they sound the same. */
export function toneName(tone: Tone) {
  const start = shortHz(tone.freqHz);
  if (tone.mode === 'sweep') {
    return `${start} to ${shortHz(sweepEndHz(tone))} sweep`;
  }
  const ownTimes =
    tone.mode === 'pulse' &&
    (tone.pulseOnMs !== DEFAULT_TONE.pulseOnMs ||
      tone.pulseOffMs !== DEFAULT_TONE.pulseOffMs);
  return ownTimes
    ? `${start} pulse ${tone.pulseOnMs}/${tone.pulseOffMs}`
    : `${start} ${tone.mode}`;
}

export const soundsSame = (a: Tone, b: Tone) => toneName(a) === toneName(b);

export const isAmong = (tones: Tone[], tone: Tone) =>
  tones.some(each => soundsSame(each, tone));

const WEAK_ABOVE_HZ = 18_000;

/** What to know about a very high tone, given the phone's output rate. */
export function highToneWarning(tone: Tone, outputRate: number) {
  const hz = highestHz(tone);
  if (hz >= outputRate / 2) {
    return `This phone's sound output stops at ${shortHz(outputRate / 2)}, so it cannot play this tone.`;
  }
  return hz > WEAK_ABOVE_HZ
    ? 'Many phone speakers cannot play tones above 18 kHz. Your dog may still hear one that you do not.'
    : undefined;
}
