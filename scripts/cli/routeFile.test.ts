import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';

import { readRouteFile } from './routeFile';

const folder = mkdtempSync(join(tmpdir(), 'route-'));
const file = join(folder, 'route.geojson');
afterAll(() => rmSync(folder, { recursive: true }));

function read(text) {
  writeFileSync(file, text);
  return readRouteFile(file);
}

const coordinates = [
  [-121, 44, 950],
  [-121, 45, 980],
];
const line = { type: 'LineString', coordinates };

test.each([
  ['a bare line', JSON.stringify(line)],
  ['a byte order mark', `\uFEFF${JSON.stringify(line)}`],
  ['a multi-line of one part', JSON.stringify({ type: 'MultiLineString', coordinates: [coordinates] })],
  [
    'a line beside a point',
    JSON.stringify({
      type: 'FeatureCollection',
      features: [{ type: 'Point', coordinates: [0, 0] }, line].map((geometry) => ({
        type: 'Feature',
        geometry,
      })),
    }),
  ],
])('%s is read', (_, text) => {
  expect(read(text).distanceM).toBeCloseTo(111_195, 0);
});

test('latitude first is refused by its position', () => {
  expect(() => read(JSON.stringify({ ...line, coordinates: [coordinates[0], [44, -121]] }))).toThrow(
    'position 2 is not [longitude, latitude]',
  );
});

test('any file gives a route of real length, or a message that names the file', () => {
  const number = fc.oneof(fc.double({ min: -90, max: 90 }), fc.double(), fc.jsonValue({ maxDepth: 0 }));
  const shapes = fc.record({
    type: fc.constantFrom('LineString', 'MultiLineString', 'Feature'),
    coordinates: fc.oneof(fc.array(fc.array(number, { maxLength: 3 }), { maxLength: 3 }), fc.jsonValue()),
  });
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), shapes.map(JSON.stringify));
  fc.assert(
    fc.property(texts, (text) => {
      try {
        return read(text).distanceM > 0;
      } catch (error) {
        return error.message.startsWith(file);
      }
    }),
    { seed: 8, numRuns: 500 },
  );
});
