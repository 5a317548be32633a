import fc from 'fast-check';
import { clicks, coach, pause, soundCheck } from '../programs/steps';
import {
  advance,
  repsOnStep,
  restLeftMs,
  startSession,
  totalsOf,
} from './session';

const STEPS = [
  soundCheck('clicker', ''),
  clicks(2, '', ''),
  pause(10, ''),
  coach('', ''),
];
const press = { type: 'padPressed' };
const next = now => ({ type: 'moved', by: 1, now });
const back = now => ({ type: 'moved', by: -1, now });
const after = (...events) => events.reduce(advance, startSession(STEPS, 0));

test('a sound check is no rep, and -1 takes back the rep but not the click', () => {
  const session = after(press, next(0), press, press, { type: 'repTakenBack' });
  expect(totalsOf(session, 0)).toMatchObject({ reps: 1, clicks: 3 });
});

test('Back keeps counts', () => {
  expect(repsOnStep(after(next(0), press, next(0), back(0)))).toBe(1);
});

test('30 s away takes nothing from a 10 s pause, and adds nothing to the duration', () => {
  const session = after(
    next(0),
    next(1000),
    { type: 'paused', now: 5000 },
    { type: 'resumed', now: 35_000 },
  );
  expect(restLeftMs(session, 35_000)).toBe(6000);
  expect(restLeftMs(session, 99_000)).toBe(0);
  expect(totalsOf(session, 36_000).durationSec).toBe(6);
});

test('a pause that has ended does not run again', () => {
  expect(
    restLeftMs(
      after(
        next(0),
        next(0),
        { type: 'restEnded' },
        next(10_000),
        back(11_000),
      ),
      11_000,
    ),
  ).toBe(0);
});

test('the duration is the time spent running, and nothing goes negative', () => {
  const event = fc.record({
    type: fc.constantFrom(
      'padPressed',
      'repTakenBack',
      'paused',
      'resumed',
      'moved',
    ),
    by: fc.constantFrom(1, -1),
    seconds: fc.nat(30),
  });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 40, size: 'max' }), events => {
      let [session, now, ran] = [startSession(STEPS, 0), 0, 0];
      for (const { seconds, ...rest } of events) {
        now += seconds * 1000;
        ran += session.runningSince === null ? 0 : seconds;
        session = advance(session, { ...rest, now });
        expect(totalsOf(session, now).durationSec).toBe(ran);
        expect(
          Math.min(restLeftMs(session, now), ...session.reps),
        ).toBeGreaterThanOrEqual(0);
        expect(STEPS[session.index]).toBeDefined();
      }
    }),
  );
});
