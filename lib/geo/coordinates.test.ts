import fc from 'fast-check';

import { readCoordinates } from './coordinates';

const point = (lat: number, lon: number) => ({
  kind: 'point',
  point: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
});

test.each([
  '44.5, -120.25',
  '44.5,-120.25',
  '44,5 -120,25',
  '44,5; -120,25',
  '44,5, -120,25',
  '44.5, −120.25',
  '(44.5, -120.25)',
  '[44.500, -120.250]',
  '44.5°N 120.25°W',
  'n44.5 w120.25',
  '120.25 W, 44.5 N',
  '44.5 north 120.25 west',
  "44°30'N 120°15'W",
  '44°30′00″N 120°15′00″W',
  "N 44° 30.000' W 120° 15.000'",
  '44 30 -120 15',
])('reads %s', (text) => expect(readCoordinates(text)).toEqual(point(44.5, -120.25)));

test('reads whole degrees, seconds, and a minus sign on zero degrees', () => {
  expect(readCoordinates('44, -120')).toEqual({ kind: 'point', point: { lat: 44, lon: -120 } });
  expect(readCoordinates(`45°34'34.5"N 122°06'56"W`)).toEqual(point(45.57625, -122.115556));
  expect(readCoordinates("-0°30', -0°15'")).toEqual(point(-0.5, -0.25));
});

test.each([
  ['95, 10', /Latitude must/],
  ['-120.25, 44.5', /Latitude comes first/],
  ['44.5, -190', /Longitude must/],
  ["44°75'N 120°15'W", /under 60/],
  ['-44.5N 120W', /contradict/],
  ['44.5N 120.25S', /one of E or W/],
  ['44,5', /decimal mark or a separator/],
  ['44.5, -120.25, 300', /could not be read/],
  ['44-30 120-15', /could not be read/],
  ['44.5.1, 120.2.3', /could not be read/],
])('names what is wrong with %s', (text, cause) => {
  expect(readCoordinates(text)).toEqual({ kind: 'invalid', message: expect.stringMatching(cause) });
});

test.each(['', '97201', '97201-1234', '44.5', 'Bend OR', '12 NE 3rd St', '100 N 200 W', 'Sweden'])(
  'leaves "%s" to the search',
  (text) => expect(readCoordinates(text)).toEqual({ kind: 'text' }),
);

test('reads back any printed point, at any precision', () => {
  const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(89), degrees(179), fc.nat(9), (lat, lon, digits) => {
      const printed = [lat.toFixed(digits), lon.toFixed(digits)];
      expect(readCoordinates(printed.join(', '))).toEqual(point(Number(printed[0]), Number(printed[1])));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any text is a point on the globe, a named fault or a search', () => {
  const piece = fc.oneof(
    fc.nat(200).map(String),
    fc.constantFrom(...'.,;:/+-−°\'"′″ NSEWe(', ' ', ', ', '9'.repeat(400), 'north', '٤٤', '🧭', '\ud83d'),
  );
  const kinds = new Set<string>();
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 9 }), (text) => {
      const reading = readCoordinates(text);
      kinds.add(reading.kind);
      return (
        reading.kind !== 'point' || (Math.abs(reading.point.lat) <= 90 && Math.abs(reading.point.lon) <= 180)
      );
    }),
    { seed: 2, numRuns: 10_000 },
  );
  expect(kinds).toEqual(new Set(['point', 'invalid', 'text']));
});
