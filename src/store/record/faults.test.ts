import fc from 'fast-check';
import { faultyStorage } from '../../../testing/faultyStorage';
import { launch } from '../../../testing/launch';
import { manyLogs, rowsWith } from '../../../testing/logs';
import { clicked } from '../clicker';
import { allDataDeleted } from '../events';
import { dogNamed } from '../settings';
import { selectProgress } from '../training/selectors';
import {
  programReset,
  sessionFinished,
  sessionReviewed,
} from '../training/slice';
import { starPressed } from '../whistle/slice';
import { NewerFormatError } from './rows';

const LOGS = manyLogs(120, '2027-03-01');
const ROWS = rowsWith({ logs: LOGS });
const notices = app => app.select(state => state.record);
const setAside = ({ rows }) =>
  Object.keys(rows)
    .filter(key => key.startsWith('damaged/'))
    .map(key => rows[key]);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-02T12:00') }));

test('a read that takes 6 s is waited for', async () => {
  const device = Object.assign(faultyStorage(ROWS), { readDelayMs: 6000 });
  const opening = launch(device);
  await jest.advanceTimersByTimeAsync(20_000);
  expect((await opening).logs()).toEqual(LOGS);
  expect(device.writes).toEqual([]);
});

test('a rejected read writes nothing, and all is there after a retry', async () => {
  const device = Object.assign(faultyStorage(ROWS), { readsFail: true });
  await expect(launch(device)).rejects.toThrow('Read failed');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.writes).toEqual([]);
  device.readsFail = false;
  expect((await launch(device)).logs()).toEqual(LOGS);
});

test('a newer format is left untouched, damaged rows and all', async () => {
  const device = faultyStorage({ ...ROWS, rounds: '{', cues: '{"version":2}' });
  await expect(launch(device)).rejects.toThrow(NewerFormatError);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.writes).toEqual([]);
});

describe.each(['logs/2', 'logs/3', 'settings', 'whistle', 'rounds'])(
  'a damaged %s row',
  key => {
    test.each([
      ROWS['logs/3'].slice(0, 900),
      '',
      'null',
      '[]',
      '{"version":1}',
      '{"version":0,"data":[]}',
      '{"version":1,"data":[7]}',
      '{"version":1,"data":{"a":1}}',
    ])('is set aside, told once, and stops no training (%#)', async text => {
      const app = await launch(faultyStorage({ ...ROWS, [key]: text }));
      const sound = LOGS.filter(
        (_, index) => key !== `logs/${Math.floor(index / 50) + 1}`,
      );
      expect(app.logs()).toEqual(sound);
      expect(notices(app).damageFound).toBe(true);
      expect(app.select(state => state.settings.onboarded)).toBe(true);

      const log = app.train();
      await app.settle();
      const next = await app.restart();
      expect(next.logs()).toEqual([...sound, log]);
      expect(notices(next).damageFound).toBe(false);
      expect(setAside(next.device)).toEqual([text]);
    });
  },
);

test('damaged bytes are not overwritten while they cannot be set aside', async () => {
  const device = faultyStorage({ ...ROWS, 'logs/3': 'torn' });
  const { setItem } = device;
  device.setItem = (key, text) =>
    key.startsWith('damaged/')
      ? Promise.reject(new Error('Full'))
      : setItem(key, text);
  const app = await launch(device);
  app.train();
  await app.settle(20_000);
  expect(device.rows['logs/3']).toBe('torn');
});

test.each([
  { day: 6 },
  { date: 'soon' },
  { programId: 'juggling' },
  { reps: -1 },
  { note: null },
  { startedAt: 5 },
])('one log with %j does not keep the good ones from loading', async fault => {
  const rows = rowsWith({ logs: LOGS.with(7, { ...LOGS[7], ...fault }) });
  const app = await launch(faultyStorage(rows));
  await app.settle();
  expect(app.logs()).toEqual(LOGS.toSpliced(7, 1));
  expect(setAside(app.device)).toEqual([rows['logs/1']]);
});

test('a failed write is told, and written by itself once there is room', async () => {
  const app = await launch(faultyStorage(ROWS));
  app.device.full = true;
  const log = app.train();
  await app.settle(12_000);
  expect(notices(app).saveFailing).toBe(true);
  expect(app.logs()).toContainEqual(log);
  app.device.full = false;
  await app.settle(5000);
  expect(notices(app).saveFailing).toBe(false);
  expect((await app.restart()).logs()).toEqual([...LOGS, log]);
});

test('finishing twice gives one log', async () => {
  const app = await launch();
  app.dispatch(sessionFinished(app.train()));
  expect(app.logs()).toHaveLength(1);
});

test('the app may die after any write of a save or a delete-all', async () => {
  const outcomes = new Set();
  for (let writes = 0; writes < 12; writes++) {
    const app = await launch(
      Object.assign(faultyStorage({ ...ROWS, rounds: '{' }), {
        writesUntilDeath: writes,
      }),
    );
    const log = app.train();
    await app.settle();
    app.dispatch(sessionReviewed({ id: log.id, rating: 5, note: 'Good' }));
    await app.settle();
    app.dispatch(allDataDeleted());
    await app.settle();
    const states = [
      LOGS,
      [...LOGS, log],
      [...LOGS, { ...log, rating: 5, note: 'Good' }],
      [],
    ];
    const logs = JSON.stringify((await app.restart()).logs());
    outcomes.add(states.findIndex(state => JSON.stringify(state) === logs));
  }
  expect([...outcomes]).toEqual([0, 1, 2, 3]);
});

test('delete-all leaves no trace, even if it fails at first, and keeps what follows it', async () => {
  const app = await launch(faultyStorage({ ...ROWS, rounds: 'Biscuit torn' }));
  app.dispatch(starPressed());
  await app.settle();
  Array.from({ length: 12 }, () => app.dispatch(clicked(Date.now())));
  app.device.full = true;
  app.dispatch(allDataDeleted());
  const log = app.train();
  await app.settle();
  app.device.full = false;
  await app.putAway();

  expect(JSON.stringify(app.device.rows)).not.toMatch(
    /Biscuit|damaged|came straight/,
  );
  const next = await app.restart();
  expect(next.logs()).toEqual([log]);
  expect(next.select(state => state)).toMatchObject({
    settings: { dogName: '', onboarded: true },
    whistle: { favorites: [] },
  });
});

test.each([
  ['plain', undefined],
  ['emoji', '🐕'.repeat(500)],
])(
  '10,000 logs with %s notes reload, and one more writes under 200 kB',
  async (_, note) => {
    const logs = manyLogs(10_000, '2027-03-01').map(log => ({
      ...log,
      note: note ?? log.note,
    }));
    const first = await launch();
    logs.slice(0, -1).forEach(log => first.dispatch(sessionFinished(log)));
    await first.settle();
    const app = await first.restart();
    app.dispatch(sessionFinished(logs.at(-1)));
    await app.settle();
    expect(app.device.writes).toHaveLength(1);
    expect(Buffer.byteLength(app.device.writes[0].text)).toBeLessThan(200_000);
    expect((await app.restart()).logs()).toEqual(logs);
  },
);

test('no log whose write succeeded is ever lost, short of delete-all', () => {
  const moves = {
    train: (app, n) =>
      Array.from({ length: n % 30 }, () => app.train('quiet', 1)),
    reset: app =>
      app.dispatch(
        programReset({
          programId: 'quiet',
          round: app.select(selectProgress).quiet.round,
        }),
      ),
    rename: (app, n) => app.dispatch(dogNamed(`Dog ${n}`)),
    setClock: (_, n) =>
      jest.setSystemTime(Date.now() + (n - 50) * 7 * 3_600_000),
    travel: (_, n) =>
      setTimeZone(
        ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin'][n % 3],
      ),
    fillDisk: (app, n) => (app.device.full = n % 2 === 0),
    dieSoon: (app, n) =>
      (app.device.writesUntilDeath = Math.min(
        app.device.writesUntilDeath,
        n % 4,
      )),
    deleteAll: (app, n) => n < 25 && app.dispatch(allDataDeleted()),
  };
  const move = fc.tuple(
    fc.constantFrom(
      'train',
      'train',
      'restart',
      'restart',
      'tear',
      ...Object.keys(moves),
    ),
    fc.nat(100),
    fc.constantFrom(0, 20, 6000),
  );

  return fc.assert(
    fc.asyncProperty(
      fc.array(move, { maxLength: 40, size: 'max' }),
      async script => {
        let app = await launch();
        const written = new Set();
        const torn = new Set();

        async function restart(tearAt) {
          await jest.advanceTimersByTimeAsync(0);
          for (const { key, text } of app.device.writes) {
            if (key === '*') {
              [written, torn].forEach(set => set.clear());
            } else if (key.startsWith('logs/')) {
              JSON.parse(text).data.forEach(log => written.add(log.id));
            }
          }
          const { rows } = app.device;
          const keys = Object.keys(rows).filter(
            key => !key.startsWith('damaged/') && !torn.has(rows[key]),
          );
          const key = keys[tearAt % keys.length];
          if (key) {
            torn.add((rows[key] = rows[key].slice(0, -1)));
          }
          await expect(
            launch(Object.assign(faultyStorage(rows), { readsFail: true })),
          ).rejects.toThrow();
          app = await app.restart();

          const ids = app.logs().map(log => log.id);
          expect(new Set(ids).size).toBe(ids.length);
          expect(Object.values(rows)).toEqual(
            expect.arrayContaining([...torn]),
          );
          const inTornRow = id => [...torn].some(text => text.includes(id));
          expect(
            [...written].filter(id => !ids.includes(id) && !inTornRow(id)),
          ).toEqual([]);
        }

        for (const [name, n, ms] of script) {
          await (moves[name]
            ? moves[name](app, n)
            : restart(name === 'tear' ? n : undefined));
          await app.settle(ms);
        }
        await restart();
      },
    ),
    { numRuns: 120 },
  );
});
