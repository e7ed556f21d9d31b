import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { distanceM, type LatLon } from '@/lib/geo/point';
import { readGpx } from '@/scripts/gpx/readGpx';
import { replayGpx } from '@/scripts/gpx/replayGpx';

import { smoothTrack } from './hikesSmoother';

const read = (name: string) => readFileSync(join(process.env.FIELD_DATA ?? '', `hikes/${name}.gpx`), 'utf8');
const replay = (name: string) => replayGpx(read(name));

const lengthOf = (lines: LatLon[][]) =>
  lines
    .flatMap((line) => line.slice(1).map((point, index) => distanceM(line[index]!, point)))
    .reduce((sum, legM) => sum + legM, 0);

// Nobody surveyed these walks, but the truth has two bounds: noise only lengthens the sum over every fix, and
// smoothing cuts real corners.
test.each([
  'baro-gpsmap64s-alps-climb',
  'istria-1s-pauses',
  'phone-endomondo-descent',
  'phone-opentracks-altitude-spike',
  'phone-opentracks-flat-beach',
  'us-utah-arches-gaps',
])('the distance of %s lies between its smoothed path and the sum over every fix', (name) => {
  const segments = readGpx(read(name));
  const measuredM = replay(name).distanceM;
  expect(measuredM).toBeGreaterThan(lengthOf(segments.map(smoothTrack)));
  // Stored positions are rounded to a centimetre.
  expect(measuredM).toBeLessThan(lengthOf(segments) + 1);
});

// The reference is the 3 m rule over every fix, worked out apart from the recorder. It includes noise.
test.each([
  ['baro-gpsmap64s-alps-climb', 1265],
  ['phone-endomondo-descent', 55],
  ['us-utah-arches-gaps', 56],
])('the gain of %s is near the rule applied to every fix', (name, rawGainM) => {
  expect(Math.abs(replay(name).gainM - rawGainM)).toBeLessThan(rawGainM * 0.15);
});

test.each(['phone-opentracks-altitude-spike', 'phone-opentracks-flat-beach'])('%s is flat', (name) => {
  const { gainM, highM, lowM } = replay(name);
  expect(gainM).toBeLessThan(10);
  expect(highM! - lowM!).toBeLessThan(20);
});

// The walk goes up one hill, from 175 m to 390 m. In its first five minutes the receiver reads up to 438 m, and the
// rule over every later fix, noise included, gives 433 m.
test('a receiver that is still finding its height adds no climb and no high point', () => {
  const { gainM, highM } = replay('istria-1s-pauses');
  expect(gainM).toBeGreaterThan(215);
  expect(gainM).toBeLessThan(360);
  expect(highM).toBeCloseTo(390, -1);
});

test('the hours between two segments are not elapsed time', () => {
  expect(replay('us-utah-arches-gaps').elapsedS).toBeLessThan(3600);
});

test('a barometer’s high and low survive smoothing', () => {
  const { highM, lowM } = replay('baro-gpsmap64s-alps-climb');
  expect([highM, lowM]).toEqual([expect.closeTo(1863, -1), expect.closeTo(794, -1)]);
});
