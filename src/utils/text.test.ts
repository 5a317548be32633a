import fc from 'fast-check';
import { nameProblem, noteProblem, tidyName, withDogName } from './text';

test.each(['a', 'e\u0301', '🐕', '🐕‍🦺', '👨‍👩‍👧‍👦', '🇩🇪', 'क्षि'])(
  '%s counts as one character',
  character => {
    expect(nameProblem(character.repeat(30))).toBeUndefined();
    expect(nameProblem(character.repeat(31))).toMatch('1 character too long');
    expect(noteProblem(character.repeat(500))).toBeUndefined();
    expect(noteProblem(character.repeat(502))).toMatch('2 characters too long');
  },
);

test('one letter under a heap of accents is refused', () => {
  expect(noteProblem(`a${'\u0301'.repeat(100_000)}`)).toMatch('far too long');
});

test.each(['', '   ', '\u200b\t'])(
  'the blank name %j reads "your dog"',
  typed => {
    expect(withDogName('{Dog} sits. Feed {dog}.', tidyName(typed))).toBe(
      'Your dog sits. Feed your dog.',
    );
  },
);

test('a name goes into a text as it was typed', () => {
  const awkward = fc.constantFrom('$&', "$'", '{dog}', '<b>Rex</b>', 'éclair');
  fc.assert(
    fc.property(fc.oneof(awkward, fc.string({ minLength: 1 })), name => {
      expect(withDogName('{Dog}, {dog}!', name)).toBe(`${name}, ${name}!`);
    }),
  );
});

test('a right-to-left name does not turn the sentence around', () => {
  expect(withDogName('{Dog} sits.', 'רקס')).toBe('\u2068רקס\u2069 sits.');
});
