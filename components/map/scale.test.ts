import { scaleFor } from './scale';

test.each([
  [1609.34, 'imperial', '50 mi', 50],
  [1000, 'metric', '50 km', 50],
  [400, 'metric', '20 km', 50],
  [3.048, 'imperial', '500 ft', 50],
  [20, 'imperial', '2,000 ft', 30.48],
  [2, 'metric', '100 m', 50],
] as const)('at %d m a point, the %s bar reads %s', (metresPerPoint, units, label, width) => {
  expect(scaleFor(metresPerPoint, units)).toEqual({
    label,
    metres: expect.closeTo(width * metresPerPoint),
    width: expect.closeTo(width),
  });
});
