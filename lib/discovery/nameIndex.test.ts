import fc from 'fast-check';

import { findNames, indexNames } from './nameIndex';

const word = fc.string({ unit: fc.constantFrom('a', 'b', '1'), minLength: 1, maxLength: 3 });
const words = fc.array(word, { minLength: 1, maxLength: 3 });

test('a name is found when each typed word begins one of its own, never one of its neighbour’s', () => {
  fc.assert(
    fc.property(fc.array(words, { maxLength: 30 }), words, (names, typed) => {
      const candidates = names.map((own, id) => ({ id, own, words: ` ${own.join(' ')}` }));
      const starts = typed.map((start) => ` ${start}`);
      expect(findNames(candidates, indexNames(candidates), starts)).toEqual(
        candidates.filter(({ own }) => typed.every((start) => own.some((each) => each.startsWith(start)))),
      );
    }),
    { seed: 20270111, numRuns: 500 },
  );
});
