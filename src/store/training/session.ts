import type { Step } from '../programs';

// Times are readings of a steady clock, in milliseconds. "Training time" is
// what that clock has shown while the session was running.

export type Session = {
  steps: Step[];
  index: number;
  /** The count on each step. */
  reps: number[];
  clicks: number;
  /** Training time up to the last pause. */
  bankedMs: number;
  runningSince: number | null;
  /** The training time at which the current step opened. */
  stepOpenedMs: number;
  /** The pause steps that have run out. They do not run again. */
  rested: number[];
};

type SessionEvent =
  | { type: 'padPressed' | 'repTakenBack' | 'restEnded' }
  | { type: 'paused' | 'resumed'; now: number }
  | { type: 'moved'; by: 1 | -1; now: number };

export const startSession = (steps: Step[], now: number): Session => ({
  steps,
  index: 0,
  reps: steps.map(() => 0),
  clicks: 0,
  bankedMs: 0,
  runningSince: now,
  stepOpenedMs: 0,
  rested: [],
});

export const stepOf = ({ steps, index }: Session) => steps[index]!;

export const repsOnStep = ({ reps, index }: Session) => reps[index] ?? 0;

export const isPaused = ({ runningSince }: Session) => runningSince === null;

export const hasRested = ({ rested, index }: Session) => rested.includes(index);

const trainingMs = ({ bankedMs, runningSince }: Session, now: number) =>
  bankedMs + Math.max(0, now - (runningSince ?? now));

export function restLeftMs(session: Session, now: number) {
  const step = stepOf(session);
  if (step.kind !== 'pause' || hasRested(session)) {
    return 0;
  }
  const spent = trainingMs(session, now) - session.stepOpenedMs;
  return Math.max(0, step.pauseSec * 1000 - spent);
}

export const totalsOf = (session: Session, now: number) => ({
  durationSec: Math.round(trainingMs(session, now) / 1000),
  reps: session.reps.reduce((sum, count) => sum + count, 0),
  clicks: session.clicks,
});

const counted = (session: Session, by: 1 | -1) =>
  session.reps.map((count, index) =>
    index === session.index ? Math.max(0, count + by) : count,
  );

export function advance(session: Session, event: SessionEvent): Session {
  const step = stepOf(session);
  switch (event.type) {
    case 'padPressed':
      return {
        ...session,
        reps: 'targetReps' in step ? counted(session, 1) : session.reps,
        clicks: session.clicks + (step.kind === 'clicker' ? 1 : 0),
      };
    case 'repTakenBack':
      return { ...session, reps: counted(session, -1) };
    case 'restEnded':
      return { ...session, rested: [...session.rested, session.index] };
    case 'paused':
      return {
        ...session,
        bankedMs: trainingMs(session, event.now),
        runningSince: null,
      };
    case 'resumed':
      return { ...session, runningSince: session.runningSince ?? event.now };
    case 'moved': {
      const index = session.index + event.by;
      return session.steps[index]
        ? {
            ...advance(session, { type: 'resumed', now: event.now }),
            index,
            stepOpenedMs: trainingMs(session, event.now),
          }
        : session;
    }
  }
}

export type Totals = ReturnType<typeof totalsOf>;
