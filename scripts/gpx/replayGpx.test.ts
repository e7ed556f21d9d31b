import fc from 'fast-check';

import { walk } from '@/testing/hikeFixes';

import { replayGpx } from './replayGpx';

const POINTS = walk(20, (index) => 100 + index).map(
  ({ lat, lon, altM, t }) =>
    `<trkpt lat="${lat.toFixed(7)}" lon="${lon}"><ele>${altM}</ele><time>${new Date(t).toISOString()}</time></trkpt>`,
);
const gpxOf = (...segments: string[][]) =>
  `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1"><trk>\n${segments
    .map((points) => `<trkseg>${points.join('\n')}</trkseg>`)
    .join('')}</trk></gpx>`;
const GPX = gpxOf(POINTS);

test.each([
  ['plain', GPX],
  ['with a byte order mark and Windows line ends', `\uFEFF${GPX.replaceAll('\n', '\r\n')}`],
  ['with no time zone', GPX.replaceAll('Z<', '<')],
  ['with another time zone in part', GPX.replaceAll(/T15:01:(\S+?)Z/g, 'T17:01:$1+02:00')],
  ['with a namespace prefix', GPX.replaceAll(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g')],
  ['with a time in an extension', GPX.replaceAll('<ele>', '<extensions><time>7</time></extensions><ele>')],
  ['with its points reversed', gpxOf([...POINTS].reverse())],
  ['with a point that has no time', gpxOf([...POINTS, '<trkpt lat="45" lon="-120"/>'])],
  ['with one point stamped a day ahead', GPX.replace('06-01T15:00:20', '06-02T15:00:20')],
  ['with the clock set back an hour', GPX.replaceAll('T15:01', 'T14:01')],
  ['with a name in another encoding', GPX.replace('<trk>', '<trk><name>H\uFFFDtte</name>')],
])('a file is read %s', (_, xml) => {
  expect(replayGpx(xml)).toEqual({
    distanceM: expect.closeTo(114, 1),
    elapsedS: 95,
    gainM: 19,
    highM: 119,
    lowM: 100,
  });
});

test('segments are put in time order, and the pause between them is left out', () => {
  expect(replayGpx(gpxOf(POINTS.slice(10), POINTS.slice(0, 5)))).toMatchObject({
    distanceM: expect.closeTo(78, 1),
    elapsedS: 65,
  });
});

test.each([
  ['Line 3: lat is "44,0000540"', GPX.replace('44.0000540', '44,0000540')],
  ['Line 2: lon is missing', GPX.replace(' lon="-120"', '')],
  ['Line 2: lon is "-190"', GPX.replace('-120', '-190')],
  ['Line 2: ele is "100 ft"', GPX.replace('>100<', '>100 ft<')],
  ['Line 2: time is "6/1/2026"', GPX.replace(/2026[^<]+/, '6/1/2026')],
  ['overlap', gpxOf(POINTS, POINTS)],
  ['accurate to 30 m', GPX.replaceAll('<ele>', '<accuracy>80</accuracy><ele>')],
  [
    'accurate to 30 m',
    GPX.replaceAll(
      '<ele>',
      '<extensions><o:accuracy_horizontal xmlns:o="o">80</o:accuracy_horizontal></extensions><ele>',
    ),
  ],
  ['its points have the same time', GPX.replaceAll(/T15:\d\d:\d\d/g, 'T15:00:00')],
  ['not on foot', GPX.replaceAll('"44.00', '"44.')],
  ['no track points', gpxOf()],
  ['not whole XML', GPX.slice(0, 500)],
  ['not whole XML', ''],
])('a refusal says: %s', (message, xml) => {
  expect(() => replayGpx(xml)).toThrow(message);
});

test('a mangled file gives real figures or one of the reader’s own refusals', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('9', '-', 'e99', '<', '&', '"', '</trkseg><trkseg>'),
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(GPX.length)), fc.nat(3), typed), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(edits, (changes) => {
      const xml = changes.reduce(
        (text, [at, length, added]) => text.slice(0, at) + added + text.slice(at + length),
        GPX,
      );
      let figures;
      try {
        figures = replayGpx(xml);
      } catch (error) {
        expect(String(error)).toMatch(
          /^Error: (Line \d+: |This is not whole XML|The file has no|Two track segments|The track cannot)/,
        );
        return;
      }
      expect(Object.values(figures).every(Number.isFinite)).toBe(true);
      expect(figures.gainM).toBeLessThan(60);
    }),
    { seed: 7, numRuns: 500 },
  );
});
