import { faultyStorage } from '../../../testing/faultyStorage';
import { launch } from '../../../testing/launch';
import format1 from '../../../testing/samples/format-1.json';
import { selectProgress, selectStreak } from '../training/selectors';

// Every later release must pass this with the sample unchanged.
test('a record in format 1 opens whole', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-05T15:00') });
  const app = await launch(faultyStorage(format1));
  await app.settle();

  expect(app.select(state => state)).toMatchObject({
    settings: {
      dogName: 'Zoë 🐕',
      volumeCap: 0.35,
      haptics: false,
      onboarded: true,
    },
    whistle: {
      tone: { mode: 'sweep', freqHz: 19137, sweepToHz: 9000 },
      trigger: 'toggle',
      favorites: [
        { mode: 'pulse', freqHz: 5700, pulseOnMs: 150, pulseOffMs: 100 },
      ],
    },
    record: { damageFound: false },
  });
  expect(app.logs()).toMatchObject([
    {
      programId: 'watch',
      day: 1,
      startedAt: '2027-01-03T22:30:00-08:00',
      durationSec: 185,
      rating: null,
    },
    {
      programId: 'clicker',
      reps: 20,
      clicks: 21,
      rating: 4,
      note: 'Très bien\nכלב טוב',
    },
    { kind: 'free', date: '2027-01-05', clicks: 12 },
  ]);
  expect(app.select(selectStreak).current).toBe(2);
  expect(app.select(selectProgress)).toMatchObject({
    watch: { daysDone: 0 },
    clicker: { daysDone: 1 },
  });
  expect(app.device.rows).toEqual(format1);
});
