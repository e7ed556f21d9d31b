import { pairs } from 'd3-array';

import { formatClock, formatLocalDay } from '@/lib/format/drive';

import { daysOf } from './days';
import { scheduleLegs } from './schedule';

const HOUR_S = 3600;
const at = (kind, lat, lon, stayS = 0) => ({ id: `${lat}`, name: '', alongM: 0, kind, lat, lon, stayS });
const [DENVER, MOAB, FLAGSTAFF, VEGAS, OMAHA] = [
  [39.739, -104.985],
  [38.573, -109.55],
  [35.198, -111.651],
  [36.17, -115.14],
  [41.257, -95.935],
];
const plain = (words: string) => words.replaceAll('\u00a0', ' ');

const schedule = (day, hour, waypoints, hoursEach) =>
  scheduleLegs(
    pairs(waypoints, (from, to) => ({ from, to, path: [], distanceM: 0, durationS: hoursEach * HOUR_S })),
    day,
    hour * 60,
  );

test.each([
  ['within a zone', '2027-07-01', 8, DENVER, MOAB, '1:00 PM', 0],
  ['eastward', '2027-07-01', 8, DENVER, OMAHA, '2:00 PM', 1],
  ['westward', '2027-07-01', 8, MOAB, VEGAS, '12:00 PM', -1],
  ['into Arizona in summer', '2027-07-01', 8, MOAB, FLAGSTAFF, '12:00 PM', -1],
  ['into Arizona in winter', '2027-01-15', 8, MOAB, FLAGSTAFF, '1:00 PM', 0],
  ['up to midnight', '2027-07-01', 19, DENVER, MOAB, 'Fri 12:00 AM', 0],
  ['through the spring change', '2027-03-13', 23, DENVER, MOAB, 'Sun 5:00 AM', 1],
  ['through the autumn change', '2027-11-06', 23, DENVER, MOAB, 'Sun 3:00 AM', -1],
  ['on the morning after the change', '2027-03-14', 8, DENVER, MOAB, '1:00 PM', 0],
  ['from a time that the change skips', '2027-03-14', 2.5, DENVER, MOAB, '8:30 AM', 0],
])('five hours %s', async (_name, day, hour, from, to, arrival, changeH) => {
  const [{ times }] = await schedule(day, hour, [at('start', ...from), at('destination', ...to)], 5);
  expect([plain(formatClock(times.arrival, times.departure)), times.clockChangeS / HOUR_S]).toEqual([
    arrival,
    changeH,
  ]);
});

test('stays add up, and each day starts at the departure time of its own town', async () => {
  const waypoints = [
    at('start', ...DENVER),
    at('stop', ...MOAB, HOUR_S),
    at('overnight', ...VEGAS),
    at('destination', ...FLAGSTAFF),
  ];
  const days = daysOf(await schedule('2027-03-13', 8, waypoints, 4), '2027-03-13');
  const read = ({ start, legs }) =>
    plain(
      [
        formatLocalDay(start),
        formatClock(start),
        ...legs.map(({ times }) => formatClock(times.arrival)),
      ].join(' | '),
    );
  expect(days.map(read)).toEqual([
    'Sat, Mar 13 | 8:00 AM | 12:00 PM | 4:00 PM',
    'Sun, Mar 14 | 8:00 AM | 12:00 PM',
  ]);
});

// On the winter solstice the sun is up in Denver from about 7:18 to 16:39.
test.each([
  [6, 'beforeSunrise', /^7:1[789] AM/],
  [16, 'duringStay', /^4:(3[89]|40) PM/],
  [17, 'afterSunset', /^4:(3[89]|40) PM/],
])('an hour’s stay from %i:00 in December is %s', async (hour, kind, sunAt) => {
  const [{ times }] = await schedule(
    '2027-12-21',
    hour,
    [at('start', ...DENVER), at('stop', ...DENVER, HOUR_S)],
    0,
  );
  expect([times.darkness.kind, plain(formatClock(times.darkness.sunAt))]).toEqual([
    kind,
    expect.stringMatching(sunAt),
  ]);
});

test.each([
  ['Denver at noon', '2027-12-21', 12, DENVER, undefined],
  ['Denver on a summer evening', '2027-06-21', 19, DENVER, undefined],
  ['Fairbanks before its sunset after midnight', '2027-06-21', 23, [64.84, -147.72], undefined],
  ['the midnight sun', '2027-06-21', 23, [70.2, -148.46], undefined],
  ['the polar night', '2027-12-21', 12, [70.2, -148.46], { kind: 'afterSunset', sunAt: null }],
])('the light in %s', async (_name, day, hour, point, darkness) => {
  const [{ times }] = await schedule(day, hour, [at('start', ...point), at('stop', ...point, HOUR_S)], 0);
  expect(times.darkness).toEqual(darkness);
});

const clockChangeH = async (from, [lat, lon, state]) => {
  const [{ times }] = await schedule(
    '2027-07-01',
    8,
    [at('start', ...from), { ...at('stop', lat, lon), state }],
    1,
  );
  return times.clockChangeS / HOUR_S;
};

test.each([
  ['Bangor to Quoddy Head, beside New Brunswick', [44.801, -68.778], [44.81, -66.973, 'Maine'], 0],
  ['Minot to Des Lacs, beside Saskatchewan', [48.233, -101.296], [48.91, -102.17], 0],
  ['Duluth to High Falls, beside Ontario', [46.783, -92.107], [48.004, -89.598, 'Minnesota'], 0],
  ['Ofu to Mount ʻAlava, beside Samoa', [-14.178, -169.655], [-14.262, -170.688], 0],
  ['Bangor to Saint John, in New Brunswick', [44.801, -68.778], [45.273, -66.063], 1],
])('a place beside a national border keeps its own clocks: %s', async (_name, from, to, changeH) => {
  expect(await clockChangeH(from, to)).toBe(changeH);
});

describe('on a phone whose list of zones is short', () => {
  beforeAll(() => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (/^Etc\/|Ciudad_Juarez/.test(options.timeZone)) throw new RangeError('Incorrect timeZone');
      return new DateTimeFormat(locale, options);
    });
  });
  afterAll(() => jest.restoreAllMocks());

  test.each([
    ['Pancho Villa State Park', [31.827, -107.642], 0],
    ['Ciudad Juárez', [31.69, -106.42], 0],
    ['a point at sea', [35, -135], -3],
  ])('%s has its time', async (_name, point, changeH) => {
    expect(await clockChangeH(DENVER, point)).toBe(changeH);
  });
});
