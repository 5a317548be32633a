import { clamp } from './clamp';

export const MIN_HZ = 100;
export const MAX_HZ = 23_000;

const SPAN = Math.log(MAX_HZ / MIN_HZ);

export const clampHz = (hz: number) => clamp(hz, MIN_HZ, MAX_HZ);

const stepAt = (hz: number) => (hz < 1000 ? 10 : 100);

/** Where a frequency lies on the dial and the slider, from 0 to 1. */
export const positionOfHz = (hz: number) => Math.log(hz / MIN_HZ) / SPAN;

/** The step nearest to a position on the dial or the slider. */
export function hzAtPosition(position: number) {
  const hz = MIN_HZ * Math.exp(position * SPAN);
  return clampHz(Math.round(hz / stepAt(hz)) * stepAt(hz));
}

/** The next step above (1) or below (-1), also from a value between steps. */
export function stepHz(hz: number, direction: 1 | -1) {
  const step = stepAt(direction > 0 ? hz : hz - 1);
  const round = direction > 0 ? Math.floor : Math.ceil;
  return clampHz((round(hz / step) + direction) * step);
}
