import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import type { MultiLineString } from 'geojson';

import { replayGpx } from '@/scripts/gpx/replayGpx';
import { walk } from '@/testing/hikeFixes';

import { hikeGpx } from './hikeGpx';
import { measureTrack } from './track';

const TEXT = { title: '../Tom & "Jo" </name> 🌲', notes: 'Wet <b>rocks</b>\n]]> &amp;' };
const stats = measureTrack(
  walk(50, (index) => (index === 5 ? null : 100 + index)).map((fix, index) => ({
    ...fix,
    segment: index < 30 ? 0 : 1,
  })),
);
const file = hikeGpx(TEXT, stats);

test('another reader finds the text as it was typed, and a segment on each side of the pause', () => {
  const { features } = gpx(new DOMParser().parseFromString(file.text, 'text/xml'));
  const { coordinates } = features[0]!.geometry as MultiLineString;
  expect(features).toMatchObject([{ properties: { name: TEXT.title, desc: TEXT.notes, type: 'hiking' } }]);
  expect(coordinates.map(({ length }) => length)).toEqual([30, 20]);
  expect(coordinates[0]![0]).toEqual([-120, 44, 100]);
  expect(coordinates[0]![5]).toHaveLength(2);
  expect(file.name).toBe('Tom-Jo-name.gpx');
});

test('the file replays to the same figures', () => {
  expect(replayGpx(file.text)).toEqual({
    ...stats.figures(),
    distanceM: expect.closeTo(288, 1),
    elapsedS: 240,
  });
});
