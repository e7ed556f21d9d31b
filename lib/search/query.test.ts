import fc from 'fast-check';
import { encode } from 'pluscodes';

import { drivingLinks, shareLink } from '@/lib/directions/links';

import { readQuery } from './query';
import { serverTextOf } from './search';

const at = (lat: number, lon: number) => ({
  kind: 'point',
  point: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
});

test.each([
  ['geo:44.5,-120.25', undefined],
  ['geo:44.5,-120.25,900;u=35?z=12', undefined],
  ['geo:0,0?q=44.5,-120.25(Our%20camp)', 'Our camp'],
  ['https://www.google.com/maps/@44.5,-120.25,15z', undefined],
  [
    'https://www.google.com/maps/place/Painted+Hills/@44.1,-120.9,9z/data=!3m1!4b1!8m2!3d44.5!4d-120.25',
    'Painted Hills',
  ],
  ['https://www.google.com/maps/dir/45,-122/44.5,-120.25/@44.7,-121,9z', undefined],
  ['https://www.google.com/maps/search/44.5,+-120.25?entry=tts', undefined],
  ['maps.google.com/?q=44.5%2C-120.25', undefined],
  ['https://maps.apple.com/?address=1,%202nd%20St&ll=44.5,-120.25&q=Fish%20%26%20Chips', 'Fish & Chips'],
  [
    'https://maps.apple.com/place?address=Mitchell,%20OR&coordinate=44.5,-120.25&name=Painted%20Hills',
    'Painted Hills',
  ],
  ['https://www.openstreetmap.org/#map=15/44.5/-120.25', undefined],
  ['https://www.openstreetmap.org/?mlat=44.5&mlon=-120.25#map=9/44/-121', undefined],
  [`Painted Hills\n${shareLink({ lat: 44.5, lon: -120.25 })}`, 'Painted Hills'],
  ['84PXGQ22+22', undefined],
  ['https://plus.codes/84PXGQ22+22', undefined],
])('%s is read on the phone', (text, name) => {
  expect(readQuery(text)).toEqual({ ...at(44.5, -120.25), name });
});

test.each([
  'https://maps.apple.com/?q=Moab,+UT',
  'geo:0,0?q=Moab%2C%20UT',
  'https://www.google.com/maps/dir/Denver/Moab,+UT/@39.1,-107.3,8z',
])("%s searches for its name, and not for the map's middle", (link) => {
  expect(readQuery(link)).toMatchObject({ kind: 'name', serverText: 'Moab, UT' });
});

test.each([
  ['https://maps.app.goo.gl/AbCd1234', /holds no position/],
  ['https://www.openstreetmap.org/node/123', /holds no position/],
  ['geo:95,10', /coordinates/],
  ['HCFX+8X', /needs its town/],
  ['XXXXXXXX+XX', /plus code/],
  ['a'.repeat(201), /too long/],
  [`geo:44.5,-120.25?${'a'.repeat(2000)}`, /too long/],
])('refusal %# names its cause and sends nothing', (text, cause) => {
  const query = readQuery(text);
  expect(query).toMatchObject({ kind: 'invalid', title: expect.stringMatching(cause) });
  expect(serverTextOf(query)).toBeUndefined();
});

test('a Utah grid address can be searched for, whether or not it is also a point', () => {
  expect(readQuery('55 N 100 W')).toEqual({ ...at(55, -100), serverText: '55 N 100 W' });
  expect(readQuery('55 N 200 W')).toMatchObject({ kind: 'name', isAddress: true });
});

test("reads back any point from the app's own links and from its plus code", () => {
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((steps) => steps / 1e4);
  fc.assert(
    fc.property(degrees(89), degrees(179), fc.constantFrom('ios', 'android'), (lat, lon, os) => {
      const code = encode({ latitude: lat, longitude: lon })!;
      for (const text of [shareLink({ lat, lon }), ...drivingLinks({ platform: os }, [{ lat, lon }]), code])
        expect(readQuery(text)).toEqual(at(lat, lon));
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a mangled link is a point on the globe, words or a refusal, and is never sent whole', () => {
  const piece = fc.constantFrom(
    ...'/?&=@,#%+().-',
    'q',
    'll',
    '!3d',
    '!4d',
    '/dir/',
    '/maps/place/',
    '%E2%82',
    '44.5',
    '999',
    '?q=',
    '1,2',
    'Moab',
  );
  const kinds = new Set<string>();
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 12 }), (path) => {
      const query = readQuery(`https://maps.test/${path}`);
      kinds.add(query.kind);
      expect(serverTextOf(query) ?? '').not.toContain('maps.test');
      return query.kind !== 'point' || (Math.abs(query.point.lat) <= 90 && Math.abs(query.point.lon) <= 180);
    }),
    { seed: 5, numRuns: 5000 },
  );
  expect(kinds).toEqual(new Set(['point', 'name', 'invalid']));
});
