import { legsToShow } from './wording';

test.each([
  [
    'a via on the way',
    [40_000, 90_000],
    [
      [40_000, true],
      [90_000, false],
    ],
  ],
  ['a via at the stop before', [100, 90_000], [[90_000, false]]],
  ['a via at the stop after', [90_000, 100], [[90_000, false]]],
  ['two stops side by side', [100], [[100, false]]],
])('between two rows, %s', (_, distances, expected) => {
  const shown = legsToShow(distances.map((distanceM) => ({ distanceM })));
  expect(shown.map(({ leg, endsAtVia }) => [leg.distanceM, endsAtVia])).toEqual(expected);
});
