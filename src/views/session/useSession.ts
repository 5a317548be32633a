import { useEffect, useMemo, useReducer } from 'react';
import { keepAwake } from '../../services/keepAwake';
import {
  holdAudioFocus,
  onInterruption,
  stopSound,
} from '../../services/sound';
import type { Step } from '../../store/programs';
import { advance, isPaused, startSession } from '../../store/training/session';

/** Unlike the date, this clock cannot be set, so no time is ever negative. */
export const steadyNow = () => performance.now();

/** Runs a session on the device: awake, and paused by whatever interrupts it. */
export function useSession(steps: Step[]) {
  const [session, send] = useReducer(advance, steps, () =>
    startSession(steps, steadyNow()),
  );

  const controls = useMemo(
    () => ({
      pause() {
        stopSound();
        send({ type: 'paused', now: steadyNow() });
      },
      resume: () => send({ type: 'resumed', now: steadyNow() }),
      move: (by: 1 | -1) => send({ type: 'moved', by, now: steadyNow() }),
      pressPad: () => send({ type: 'padPressed' }),
      takeRepBack: () => send({ type: 'repTakenBack' }),
      endRest: () => send({ type: 'restEnded' }),
    }),
    [],
  );

  const paused = isPaused(session);
  useEffect(() => keepAwake(), []);
  useEffect(() => onInterruption(controls.pause), [controls]);
  useEffect(() => (paused ? undefined : holdAudioFocus()), [paused]);

  return { session, paused, ...controls };
}
