import fc from 'fast-check';
import { launch } from '../../testing/launch';
import { clicked, logClicks, resetCounter } from './clicker';

beforeEach(() => jest.useFakeTimers());

test('a log starts at its first click, and leaves long breaks out of its duration', async () => {
  const app = await launch();
  const start = new Date('2027-03-02T23:59:50').getTime();
  [0, 5, 10, 15, 20, 3600, 3605, 3610, 3615, 3620].forEach(second =>
    app.dispatch(clicked(start + second * 1000)),
  );
  await app.putAway();
  expect((await app.restart()).logs()).toMatchObject([
    { kind: 'free', date: '2027-03-02', clicks: 10, durationSec: 40 },
  ]);
});

test('clicks are logged in lots of 10 or more, and never twice', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(14), fc.boolean())),
      async visits => {
        const app = await launch();
        const lots = [];
        let [counter, unlogged] = [0, 0];
        for (const [taps, reset] of visits) {
          Array.from({ length: taps }, () => app.dispatch(clicked(Date.now())));
          app.dispatch(reset ? resetCounter() : logClicks());
          counter = reset ? 0 : counter + taps;
          unlogged += taps;
          if (unlogged >= 10) {
            lots.push(unlogged);
          }
          unlogged = reset || unlogged >= 10 ? 0 : unlogged;
        }
        expect(app.logs().map(log => log.clicks)).toEqual(lots);
        expect(app.select(state => state.clicker.count)).toBe(counter);
      },
    ),
    { numRuns: 40 },
  ));
