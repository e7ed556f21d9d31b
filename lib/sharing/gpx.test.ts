import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';

import { gpxFile, writeGpx } from './gpx';

const read = (text) =>
  gpx(new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml')).features;
const pointAt = (step) => ({ lat: 44 + step / 8, lon: -121, altM: 100 + step, t: step * 1000 });

test('segments, heights and times read back', () => {
  const [{ geometry, properties }] = read(
    writeGpx({ name: 'Loop', segments: [[0, 1].map(pointAt), [2, 3].map(pointAt)] }),
  );
  expect(geometry.coordinates[1]).toEqual([
    [-121, 44.25, 102],
    [-121, 44.375, 103],
  ]);
  expect(properties.coordinateProperties.times[0]).toEqual([
    '1970-01-01T00:00:00.000Z',
    '1970-01-01T00:00:01.000Z',
  ]);
});

test('any text stays text', () => {
  const nameOf = (name) => read(writeGpx({ name, segments: [[0, 1].map(pointAt)] }))[0].properties.name;
  const piece = fc.oneof(
    fc.constantFrom('</name>', ']]>', '&amp;', '"', '\r\n', '\u2028', '🏞'),
    fc.string({ unit: 'grapheme' }),
  );
  const text = fc.array(piece).map((pieces) => `a${pieces.join('')}`);
  fc.assert(
    fc.property(text, (name) => nameOf(name) === name),
    { seed: 8, numRuns: 200 },
  );
  expect(nameOf('a\u0000\ud83c\uffffb')).toBe('ab');
});

test.each([
  ['Denver → Cañon City', 'Denver-Cañon-City.gpx'],
  ['../../100% <fun>', '100-fun.gpx'],
  ['🏞️', 'track.gpx'],
])('%s is shared as %s', (title, name) => {
  expect(gpxFile(title, '').name).toBe(name);
});
