import { range } from 'd3-array';
import fc from 'fast-check';

import { distanceM } from '@/lib/geo/point';
import { draftQuest } from '@/lib/quest/draft';
import { questSchema } from '@/lib/quest/types';
import { eastward, routeAlong } from '@/testing/fakePlaces';
import { placeAtMile, planOf } from '@/testing/testQuests';

import { FileRefusal } from './fileRefusal';
import { importQuest } from './importQuest';
import { questToGpx } from './questGpx';

const read = (text, encoding = 'utf8') => importQuest(new Uint8Array(Buffer.from(text, encoding)));
const start = (plan) => draftQuest(planOf(plan), () => 'id', 0);
const startImported = ({ route, ...source }) => start({ ...source, ...(route && { routes: [route] }) });

const [BEND, BROTHERS, RILEY, BURNS] = [
  [-121.315, 44.058],
  [-120.604, 43.814],
  [-119.503, 43.542],
  [-119.054, 43.586],
];
const PATH = [BEND, BROTHERS, RILEY, BURNS];
const gpxPoints = (tag, path, inner = () => '') =>
  path.map(([lon, lat], at) => `<${tag} lat="${lat}" lon="${lon}">${inner(at)}</${tag}>`).join('\n');
const track = (...segments) =>
  `<trk>${segments.map((path) => `<trkseg>${gpxPoints('trkpt', path)}</trkseg>`).join('')}</trk>`;
const gpx = (body, encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?>\r\n<gpx version="1.1"><metadata><name>Désert</name></metadata>${body}</gpx>`;
const placemark = (geometry, path, words = '', comma = ',') =>
  `<Placemark>${words}<${geometry}><coordinates>\n${path.map((position) => position.join(comma)).join('\n')}</coordinates></${geometry}></Placemark>`;
const kml = (body) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Désert</name>${body}</Document></kml>`;
const geoJson = (type, coordinates) =>
  JSON.stringify({ type: 'Feature', properties: { name: 'Désert' }, geometry: { type, coordinates } });

const ROUND_TRIP = {
  ...routeAlong([...eastward(), ...eastward().reverse().slice(1)]),
  roads: ['US 20'],
  hasToll: true,
};
const SHARED = start({
  name: 'Falls & <lakes> 🏞',
  routes: [ROUND_TRIP],
  vias: [planOf().destination],
  destination: planOf().start,
  rangeMiles: 25,
  categories: ['waterfall'],
  stops: [
    { place: placeAtMile(30), note: 'Lunch <b>here</b>\n& a "swim"', stayS: 5400 },
    { place: placeAtMile(20), stayS: 0 },
    { place: { ...placeAtMile(10), alongRouteM: 140_000 }, note: '42' },
  ],
});

test('a shared Quest comes back with its trip, stops, order, stays, notes and passes', async () => {
  const source = await read(questToGpx(SHARED, ROUND_TRIP));
  const rounded = (quest) =>
    JSON.stringify(questSchema.parse(quest), (_, value) => value?.toPrecision?.(5) ?? value);
  expect(rounded(startImported(source))).toBe(rounded(SHARED));
  expect(source.route).toEqual({ ...ROUND_TRIP, source: 'file' });
  expect(SHARED.stops.map(({ place }) => place.segment)).toEqual(['first', 'first', 'last']);
});

test('what another app changed in a shared file wins', async () => {
  const edited = questToGpx(SHARED, ROUND_TRIP)
    .replace('<name>Mile 30', '<name>Picnic')
    .replace(/<trkseg>.*<\/trkseg>/s, `<trkseg>${gpxPoints('trkpt', PATH)}</trkseg>`);
  const { destination, route, stops } = await read(edited);
  expect([destination.label, route.hasToll, stops[0].place.name, stops[0].stayS]).toEqual([
    'Burns',
    false,
    'Picnic',
    5400,
  ]);
});

test('the sender’s “Current location” becomes its town', async () => {
  const route = routeAlong(PATH);
  const quest = start({ routes: [route], start: { label: 'Current location', lon: BEND[0], lat: BEND[1] } });
  expect(startImported(await read(questToGpx(quest, route))).name).toBe('Bend → East');
});

test.each([
  ['a GPX track', gpx(track(PATH))],
  ['a byte order mark and a blank line', `\ufeff\n${gpx(track(PATH))}`],
  ['UTF-16', `\ufeff${gpx(track(PATH), 'UTF-16')}`, 'utf16le'],
  ['Latin-1', gpx(track(PATH), 'ISO-8859-1'), 'latin1'],
  ['segments with a gap', gpx(track([BEND, BROTHERS], [RILEY, BURNS]))],
  ['a track a day, the last first', gpx(track([RILEY, BURNS]) + track([BEND, BROTHERS, RILEY]))],
  ['a track beside its route', gpx(`<rte>${gpxPoints('rtept', [BEND, BURNS])}</rte>${track(PATH)}`)],
  ['KML', kml(placemark('LineString', PATH))],
  ['KML with spaces after its commas', kml(placemark('LineString', PATH, '', ', '))],
  ['GeoJSON', geoJson('LineString', PATH)],
  ['GeoJSON in two legs', geoJson('MultiLineString', [PATH.slice(0, 2), PATH.slice(1)])],
])('%s gives the same drive', async (...[, text, encoding]) => {
  expect(await read(text, encoding)).toMatchObject({
    name: 'Désert',
    start: { label: 'Bend' },
    vias: [],
    destination: { label: 'Burns' },
    route: { geometry: routeAlong(PATH).geometry, durationS: expect.closeTo(2.4 * 3600, -2) },
  });
});

test.each([
  ['a drive with a night’s rest', [0, 0.6, 20, 20.9, 21.25], 1.85],
  ['a bicycle ride', [0, 4, 4, 10, 12], 2.4],
  ['points that all have one time', [0, 0, 0, 0, 0], 2.4],
])('the times of %s give a sensible duration', async (_, hours, expected) => {
  const time = (at) => `<time>${new Date(hours[at] * 3_600_000).toISOString()}</time>`;
  const points = gpxPoints('trkpt', [BEND, BROTHERS, BROTHERS, RILEY, BURNS], time);
  expect((await read(gpx(`<trk><trkseg>${points}</trkseg></trk>`))).route.durationS / 3600).toBeCloseTo(
    expected,
    2,
  );
});

test('route points alone become a trip for the routers, through the ten that bend it most', async () => {
  const names = ['Home', 'Rest area', '', 'Motel'];
  const few = await read(gpx(`<rte>${gpxPoints('rtept', PATH, (at) => `<name>${names[at]}</name>`)}</rte>`));
  expect([few.start, ...few.vias, few.destination].map(({ label }) => label)).toEqual([
    'Home',
    'Rest area',
    expect.any(String),
    'Motel',
  ]);
  const bent = range(40).map((step) => [-121 + step / 20, step === 17 ? 44.5 : 44]);
  const many = await read(gpx(`<rte>${gpxPoints('rtept', bent)}</rte>`));
  expect([few.route, many.route, many.vias.length]).toEqual([undefined, undefined, 10]);
  expect(many.vias).toContainEqual(expect.objectContaining({ lat: 44.5 }));
});

test('markers at the ends name them, the others are stops, and a loop gets its far end', async () => {
  const words = '<name>Café</name><description><![CDATA[Pie<br><img src="x">Opens at 8]]></description>';
  const markers = [
    placemark('Point', [BEND], '<name>Home</name>'),
    placemark('Point', [RILEY], words),
    placemark('Point', [RILEY]),
  ];
  const source = await read(kml(placemark('LineString', [...PATH, BEND]) + markers.join('')));
  expect([source.start.label, source.vias[0].label]).toEqual(['Home', 'Burns']);
  expect(source.stops).toMatchObject([
    { place: { name: 'Café', state: 'Oregon' }, note: 'Pie\nOpens at 8' },
    { place: { name: 'Stop 2' } },
  ]);
  expect(source.stops[0].place.id).not.toBe(source.stops[1].place.id);
});

test('a very dense track is thinned to fit one record', async () => {
  const path = range(60_000).map((step) => [-121 + step / 60_000, 44 + Math.sin(step / 3000) / 100]);
  const { route, start: from, destination } = await read(geoJson('LineString', path));
  expect(route.geometry.length).toBeLessThan(10_000);
  expect(route.distanceM / distanceM(from, destination)).toBeCloseTo(1.02, 2);
});

test.each(
  [
    ['', 'is empty'],
    ['name,lat,lon', 'not GPX, KML or GeoJSON'],
    ['<html><body>Sign in</body></html>', 'not GPX, KML or GeoJSON'],
    ['PK\u0003\u0004', 'KMZ'],
    [gpx(track(PATH)).slice(0, -30), 'cut short'],
    [gpx(track(PATH)).replace('</trkseg></trk></gpx>', ''), 'cut short'],
    [geoJson('LineString', PATH).slice(0, -3), 'cut short'],
    [gpx(track(PATH)).replace('43.814', '43,814'), '“43,814 -120.604”'],
    [kml(placemark('LineString', PATH)).replace('-120.604,43.814', '-120,604,43,814'), '“-120,604,43,814”'],
    [geoJson('LineString', [BEND, [44, -121]]), 'position 2 is not [longitude, latitude]'],
    [gpx(gpxPoints('wpt', PATH)), 'no route or track'],
    [gpx(track(PATH) + track([BEND, BURNS])), '2 lines that do not join'],
    [gpx(track([BEND, BEND])), 'no length'],
    [gpx(track([BEND, [80, 0]])), 'longer than 10,000 km'],
    [gpx(gpxPoints('wpt', Array(301).fill(RILEY)) + track(PATH)), '301 stops, and a Quest holds up to 300'],
    [' '.repeat(20_000_001), 'over 20 MB'],
  ].map(([text, reason]) => ({ text, reason })),
)('a refusal says: $reason', async ({ text, reason }) => {
  await expect(read(text)).rejects.toThrow(reason);
});

test('any damage gives a refusal, or a Quest that can be stored and read again', async () => {
  const short = routeAlong(eastward(0.03));
  const samples = [
    questToGpx(start({ routes: [short], stops: [{ place: placeAtMile(1), note: 'Hi', stayS: 60 }] }), short),
    gpx(`<rte>${gpxPoints('rtept', PATH)}</rte>`),
    kml(placemark('LineString', PATH) + placemark('Point', [RILEY])),
    geoJson('MultiLineString', [PATH.slice(0, 2), PATH.slice(1)]),
  ];
  const junk = fc.constantFrom(
    '',
    '-',
    '1e999',
    '-1',
    '999',
    'null',
    '[]',
    '{}',
    '"',
    '<',
    '&x;',
    '<!--',
    '__proto__',
    '\u0000',
    ' ',
  );
  const edits = fc.array(fc.tuple(fc.nat(), junk), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(fc.constantFrom(...samples), edits, async (sample, changes) => {
    const tokens = sample.match(/[\w.-]+|[^]/g);
    for (const [at, text] of changes) tokens[at % tokens.length] = text;
    const source = await read(tokens.join('')).catch((error) => expect(error).toBeInstanceOf(FileRefusal));
    if (source) questSchema.parse(JSON.parse(JSON.stringify(startImported(source))));
  });
  await fc.assert(property, { seed: 8, numRuns: Number(process.env.STRESS_RUNS ?? 600) });
});
