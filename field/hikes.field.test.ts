import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { replayGpx } from '@/scripts/gpx/replayGpx';

const replay = (name: string) =>
  replayGpx(readFileSync(join(process.env.FIELD_DATA ?? '', `hikes/${name}.gpx`), 'utf8'));

// The references are worked out apart from the recorder: the haversine sum over every fix within each
// segment, and the 3 m rule over every fix. Both include noise, so the recorder may read a little under.
describe.each([
  { name: 'baro-gpsmap64s-alps-climb', rawM: 18_187, rawGainM: 1265 },
  { name: 'istria-1s-pauses', rawM: 6500, rawGainM: 558 },
  { name: 'phone-endomondo-descent', rawM: 7529, rawGainM: 55 },
  { name: 'phone-opentracks-altitude-spike', rawM: 1445, rawGainM: 101 },
  { name: 'phone-opentracks-flat-beach', rawM: 1293, rawGainM: 10 },
  { name: 'us-utah-arches-gaps', rawM: 3072, rawGainM: 56 },
])('$name', ({ name, rawM, rawGainM }) => {
  const { distanceM, gainM } = replay(name);

  test('distance is at most 15% under the sum over every fix, and never over it', () => {
    expect(distanceM).toBeGreaterThan(rawM * 0.85);
    expect(distanceM).toBeLessThanOrEqual(rawM + 1);
  });

  test('gain is near the rule applied to every fix', () => {
    expect(Math.abs(gainM - rawGainM)).toBeLessThan(Math.max(5, rawGainM * 0.15));
  });
});

test('the hours between two segments are not elapsed time', () => {
  expect(replay('us-utah-arches-gaps').elapsedS).toBeLessThan(3600);
});

test('a barometer’s high and low survive smoothing', () => {
  const { highM, lowM } = replay('baro-gpsmap64s-alps-climb');
  expect([highM, lowM]).toEqual([expect.closeTo(1863, -1), expect.closeTo(794, -1)]);
});
