import { endsOf, outlinePath } from './outlinePath';

test('a line is centred and fills the box, north up', () => {
  expect(
    outlinePath(
      [
        [
          [-120, 44],
          [-120, 45],
        ],
      ],
      100,
      100,
      10,
    ),
  ).toBe('M50.0 90.0L50.0 10.0h0');
});

test('a single point is a dot in the middle, and nothing is an empty path', () => {
  expect(outlinePath([[[-120, 44]]], 100, 100, 10)).toBe('M50.0 50.0h0');
  expect(outlinePath([[]], 100, 100, 10)).toBe('');
});

test('a loop keeps its far end', () => {
  expect(
    outlinePath(
      [
        [
          [0, 0],
          [1, 0],
          [0, 0],
        ],
      ],
      100,
      100,
      10,
    ),
  ).toBe('M10.0 50.0L90.0 50.0L10.0 50.0h0');
});

test('the ends of each line become dots', () => {
  expect(endsOf('M1 1L2 2L3 3L4 4h0M5 5h0')).toBe('M1 1h0M4 4h0M5 5h0');
});
