import fc from 'fast-check';
import { programLog } from '../../../testing/logs';
import { addDays } from '../../utils/calendarDay';
import { allProgress, homeOffer } from './progress';

const TODAY = '2027-03-10';
const log = (day, offset, rest) =>
  programLog(addDays(TODAY, offset), { day, ...rest });
const whole = programId =>
  [1, 2, 3, 4, 5].map(day => log(day, day - 9, { programId }));
const states = (logs, rounds = {}, today = TODAY) =>
  allProgress(logs, rounds, today).recall.days.map(({ state }) => state);

test.each([
  ['done today', [log(1, 0)], 'waiting'],
  ['done yesterday', [log(1, -1)], 'open'],
  ['done yesterday and repeated today', [log(1, -1), log(1, 0)], 'open'],
  ['dated tomorrow', [log(1, 1)], 'waiting'],
  ['dated by a wrong clock', [log(1, 5)], 'open'],
  ['dated by a wrong clock and repeated today', [log(1, 5), log(1, 0)], 'open'],
  ['done in another program', [log(1, -1, { programId: 'quiet' })], 'locked'],
])('with day 1 %s, day 2 is as expected', (_, logs, state) => {
  expect(states(logs)[1]).toBe(state);
});

test('a reset holds against logs from any date, and survives the loss of its own row', () => {
  const old = [log(1, -3), log(2, 400)];
  expect(states(old, { recall: 1 })).toEqual([
    'open',
    'locked',
    'locked',
    'locked',
    'locked',
  ]);
  expect(states([...old, log(1, -900, { round: 1 })])).toEqual([
    'done',
    'open',
    'locked',
    'locked',
    'locked',
  ]);
});

test('unlocking agrees with an owner’s own tally, whatever the clock does', () => {
  const move = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({ train: fc.integer({ min: 1, max: 5 }) }),
    },
    {
      weight: 3,
      arbitrary: fc.record({ wait: fc.constantFrom(1, 1, 1, 2, -1, 6, -6) }),
    },
    { weight: 1, arbitrary: fc.constant({ reset: true }) },
  );
  fc.assert(
    fc.property(fc.array(move, { maxLength: 60, size: 'max' }), moves => {
      const logs = [];
      let [now, round, doneOn] = [0, 0, {}];
      const mayTrain = day =>
        day === 1 ||
        day in doneOn ||
        (day - 1 in doneOn &&
          (doneOn[day - 1].some(date => date < now) ||
            doneOn[day - 1][0] > now + 1));
      const openDays = () =>
        states(logs, { recall: round }, addDays(TODAY, now)).map(
          state => state === 'open' || state === 'done',
        );
      for (const { train, wait = 0, reset } of moves) {
        now += wait;
        if (reset) {
          [round, doneOn] = [round + 1, {}];
        }
        const before = openDays();
        if (train && mayTrain(train)) {
          logs.push(log(train, now, { round }));
          (doneOn[train] ??= []).push(now);
        }
        const after = openDays();
        expect(after).toEqual([1, 2, 3, 4, 5].map(mayTrain));
        // Training never locks a day, and never opens one on the same date.
        expect(after).toEqual(before);
      }
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['nothing', [], ['first', 'recall', 1]],
  [
    'two programs',
    [log(1, -3), log(1, -2, { programId: 'watch' })],
    ['next', 'watch', 2],
  ],
  ['a day today', [log(1, -1), log(2, 0)], ['waiting', 'recall', 2]],
  ['a whole program', whole('recall'), ['another', 'clicker', 1]],
  [
    'a whole program after part of another',
    [log(1, -20, { programId: 'quiet' }), ...whole('recall')],
    ['next', 'quiet', 2],
  ],
  [
    'everything',
    ['watch', 'recall', 'clicker', 'quiet'].flatMap(whole),
    ['finished', 'quiet', 5],
  ],
])(
  'after training %s, Home makes the right offer',
  (_, logs, [reason, programId, day]) => {
    expect(homeOffer(logs, allProgress(logs, {}, TODAY))).toMatchObject({
      reason,
      programId,
      day,
    });
  },
);
