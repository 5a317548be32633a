import FFT from 'fft.js';

export const RATE = 48_000;

export const decibels = ratio => 20 * Math.log10(ratio);

export const peakOf = samples =>
  samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);

/** Stretches of sound, parted by at least `gapSec` of silence. */
export function burstsOf(samples, gapSec = 0.02) {
  const bursts = [];
  samples.forEach((value, frame) => {
    if (Math.abs(value) > 1e-7) {
      const last = bursts.at(-1);
      if (last && frame - last.end < gapSec * RATE) {
        last.end = frame + 1;
      } else {
        bursts.push({ start: frame, end: frame + 1 });
      }
    }
  });
  return bursts.map(({ start, end }) => ({
    start,
    end,
    seconds: (end - start) / RATE,
    samples: samples.subarray(start, end),
  }));
}

/** Leaves out the fades at both ends. */
export const middleOf = samples => samples.subarray(600, -600);

/**
 * Frequency and level of one sine. Any three samples of it obey
 * x[n-1] + x[n+1] = 2 cos(w) x[n], which holds up to half the sample rate.
 */
export function sineOf(x) {
  let [cross, square, area] = [0, 0, 0];
  for (let n = 1; n < x.length - 1; n++) {
    cross += x[n] * (x[n - 1] + x[n + 1]);
    square += x[n] * x[n];
    area += x[n] * x[n] - x[n - 1] * x[n + 1];
  }
  const w = Math.acos(cross / square / 2);
  return {
    hz: (w * RATE) / (2 * Math.PI),
    level: Math.sqrt(area / (x.length - 2)) / Math.sin(w),
  };
}

/** Power by bin, under a window whose own leakage is far below 140 dB. */
function spectrumOf(samples, size) {
  const windowed = Array.from({ length: size }, (_, n) => {
    const fromMiddle = (n - size / 2) / (size / 2);
    return (samples[n] ?? 0) * Math.exp(-18 * fromMiddle ** 2);
  });
  const bins = [];
  new FFT(size).realTransform(bins, windowed);
  return Array.from({ length: size / 2 }, (_, bin) => ({
    hz: (bin * RATE) / size,
    power: bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2,
  }));
}

const powerOf = bins => bins.reduce((sum, { power }) => sum + power, 0);

/** The strongest part of a steady tone that is not the tone, in dB below it. */
export function spurOf(samples, toneHz) {
  const bins = spectrumOf(samples, 16_384);
  const most = some => Math.max(...some.map(({ power }) => power));
  const away = bins.filter(({ hz }) => Math.abs(hz - toneHz) > 50);
  return 10 * Math.log10(most(away) / most(bins));
}

/**
 * The loudest that everything below `belowHz` gets in any 43 ms, in dB against
 * a sine at `level`. A step in a high tone shows up here as a pop.
 */
export function loudestBelow(samples, belowHz, level) {
  const size = 2048;
  const sine = Array.from({ length: size }, (_, n) => level * Math.sin(n));
  let loudest = 0;
  for (let start = -size; start < samples.length - size; start += size / 8) {
    const part = Array.from({ length: size }, (_, n) => samples[start + n]);
    const low = spectrumOf(part, size).filter(({ hz }) => hz < belowHz);
    loudest = Math.max(loudest, powerOf(low));
  }
  return 10 * Math.log10(loudest / powerOf(spectrumOf(sine, size)));
}

/** The share of a short sound's energy that lies in a band. */
export function shareBetween(samples, lowHz, highHz) {
  const centered = [...new Array(8192).fill(0), ...samples];
  const bins = spectrumOf(centered, 16_384);
  return (
    powerOf(bins.filter(({ hz }) => hz >= lowHz && hz <= highHz)) /
    powerOf(bins)
  );
}

export const largestDifference = (a, b) =>
  peakOf(a.map((value, frame) => value - b[frame]));
