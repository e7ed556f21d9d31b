import fc from 'fast-check';

import { MAX_VIAS } from '@/lib/roads/types';

import {
  allVias,
  pointsOf,
  swapped,
  toForm,
  toTrip,
  whatIsMissing,
  withoutVia,
  withRoundTrip,
  withVia,
  withViaMoved,
  type TripForm,
} from './trip';

const at = (label: string, lon: number, lat = 40) => ({ label, lat, lon });
const [A, B, C, Z] = [at('A', -110), at('B', -108), at('C', -106), at('Z', -100)];
const ONE_WAY: TripForm = { start: A, vias: [], destination: Z, isRoundTrip: false, viasHome: [] };
const ROUND = withRoundTrip(ONE_WAY, true);
const order = (form: TripForm | null) =>
  pointsOf(toTrip(form!)!)
    .map(({ label }) => label)
    .join('');

test('vias fall into driving order, can be moved and removed, and survive a swap', () => {
  const form = [C, B].reduce(withVia, ONE_WAY);
  expect(order(form)).toBe('ABCZ');
  expect(order(withViaMoved(form, C, -1))).toBe('ACBZ');
  expect(withViaMoved(form, C, 1)).toBeNull();
  expect(order(withoutVia(form, B))).toBe('ACZ');
  expect(order(swapped(form))).toBe('ZCBA');
  expect(order([A, B, Z].reduce(withVia, form))).toBe('ABCZ');
});

test('a round trip turns at the destination, and can have vias on the way home', () => {
  const [north, south] = [at('N', -105, 43), at('S', -105, 37)];
  const form = [north, south].reduce(withVia, ROUND);
  expect([order(ROUND), order(form)]).toEqual(['AZA', 'ANZSA']);
  expect(order(withViaMoved(form, north, 1))).toBe('AZNSA');
  expect(allVias(withRoundTrip(form, false))).toHaveLength(2);
});

test('the same start and destination need a via somewhere else', () => {
  const form = { ...ONE_WAY, destination: at('A', -110.0005) };
  expect(whatIsMissing(form)).toBe('The start and the destination are the same place.');
  expect(toTrip(withRoundTrip(form, true))).toBeNull();
  expect(order(withVia(form, B))).toBe('ABA');
  expect(order(withRoundTrip(withVia(form, B), true))).toBe('ABA');
});

test('only namesakes show their states', () => {
  const [start, destination] = [
    { ...at('Portland', -122), region: 'OR' },
    { ...at('Portland', -70), region: 'ME' },
  ];
  const trip = toTrip({ ...ONE_WAY, start, vias: [{ ...B, region: 'WY' }], destination })!;
  expect(pointsOf(trip).map(({ label }) => label)).toEqual(['Portland, OR', 'B', 'Portland, ME']);
});

test('no edits give a router too many vias, and every trip comes back whole from "Plan again"', () => {
  const via = fc.tuple(fc.integer({ min: -120, max: -80 }), fc.integer({ min: 30, max: 48 }));
  const edit = fc.oneof(
    {
      weight: 4,
      arbitrary: via.map(
        ([lon, lat]) =>
          (form: TripForm) =>
            withVia(form, at('V', lon, lat)),
      ),
    },
    fc.boolean().map((isOn) => (form: TripForm) => withRoundTrip(form, isOn)),
    fc.constant(swapped),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 30, size: 'max' }), (edits) => {
      const form = edits.reduce((before, apply) => apply(before), ONE_WAY);
      const trip = toTrip(form);
      if (!trip) return expect(whatIsMissing(form)).toBe('Remove a via. A round trip takes up to 9.');
      expect(trip.vias.length).toBeLessThanOrEqual(MAX_VIAS);
      expect(toTrip(toForm(trip))).toEqual(trip);
    }),
    { seed: 16 },
  );
});
