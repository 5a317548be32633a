import fc from 'fast-check';
import { turned } from './dial';
import { hzAtPosition, positionOfHz, stepHz } from './frequencyScale';

test('the scale is logarithmic', () => {
  expect([0, 0.5, 1].map(hzAtPosition)).toEqual([100, 1500, 23000]);
});

test('stepping visits each 10 Hz below 1 kHz and each 100 Hz above, both ways', () => {
  const steps = [100];
  while (steps.at(-1) < 23000) {
    steps.push(stepHz(steps.at(-1), 1));
  }
  expect(steps).toHaveLength(90 + 221);
  expect(steps.slice(1).map(hz => stepHz(hz, -1))).toEqual(steps.slice(0, -1));
  expect(steps.map(hz => hzAtPosition(positionOfHz(hz)))).toEqual(steps);
  expect([stepHz(19137, 1), stepHz(19137, -1), stepHz(100, -1)]).toEqual([
    19200, 19100, 100,
  ]);
});

test('every position snaps to a step', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), position => {
      const hz = hzAtPosition(position);
      expect(hz % (hz < 1000 ? 10 : 100)).toBe(0);
    }),
  );
});

test('the dial does not jump from one end to the other across its gap', () => {
  expect(turned(1, 175, -175)).toBe(1);
  expect(turned(0, -175, 175)).toBe(0);
  expect(turned(0.5, 0, 27)).toBeCloseTo(0.6);
});
