import fc from 'fast-check';

import { fixAt, HIKE_START, walk } from '@/testing/hikeFixes';

import { drawProfile } from './drawing';
import { usableAltitude } from './fixes';
import { toSeaLevel } from './seaLevel';
import { createTrack, measureTrack } from './track';
import type { Fix } from './types';

function record(...batches: Fix[][]) {
  const track = createTrack();
  for (const batch of batches) track.add(batch, [{ from: HIKE_START, to: null }]);
  return track;
}
const figuresOf = (...batches: Fix[][]) =>
  record(...batches)
    .meter()
    .figures();

describe('distance', () => {
  test('standing still adds none, while a slow walk counts', () => {
    const standing = Array.from({ length: 120 }, (_, index) => fixAt(index * 5, index % 2 ? 3 : -3));
    const strolling = Array.from({ length: 121 }, (_, index) => fixAt(index * 5, index * 2.5));
    expect(figuresOf(standing).distanceM).toBeLessThan(10);
    expect(figuresOf(strolling).distanceM).toBeCloseTo(300, 0);
  });

  test.each<[string, Fix]>([
    ['cached from before the start', fixAt(-600, 5560)],
    ['less accurate than 30 m', fixAt(30, 300, 100, 31)],
    ['without an accuracy', fixAt(30, 300, 100, 0)],
    ['not a position', { ...fixAt(30, 0), lat: NaN }],
    ['at 0, 0', { ...fixAt(30, 0), lat: 0, lon: 0 }],
    ['repeated', fixAt(0, 40)],
    ['impossibly far', fixAt(30, 5000)],
  ])('a fix that is %s is dropped', (_, bad) => {
    expect(figuresOf([fixAt(0, 0)], [bad], [fixAt(60, 111)]).distanceM).toBeCloseTo(111, 0);
  });

  test('a false first fix neither blocks the rest nor adds its leap', () => {
    const { distanceM } = figuresOf([fixAt(0, -5000), ...walk(101).slice(1)]);
    expect(distanceM).toBeGreaterThan(570);
    expect(distanceM).toBeLessThan(600);
  });

  test('fixes are sampled every 5 s or 10 m', () => {
    const everySecond = (speed: number) =>
      Array.from({ length: 61 }, (_, index) => fixAt(index, index * speed));
    expect(record(everySecond(1)).points).toHaveLength(13);
    expect(record(everySecond(6)).points).toHaveLength(31);
  });

  test('batches in any order, some of them twice, give the same figures', () => {
    const fixes = walk(100, (index) => 100 + index);
    const batches = Array.from({ length: 10 }, (_, index) => fixes.slice(index * 10, index * 10 + 10));
    fc.assert(
      fc.property(fc.shuffledSubarray([...batches, ...batches], { minLength: 20 }), (shuffled) => {
        const track = record(...shuffled);
        expect(track.meter().figures()).toEqual(figuresOf(fixes));
        expect(measureTrack(track.points).figures()).toEqual(figuresOf(fixes));
      }),
      { seed: 7 },
    );
  });
});

describe('elevation', () => {
  test('acceptance 9: a climb from 100 m to 160 m with 1 m of jitter gains 60 ± 3 m', () => {
    const jitters = fc.array(fc.integer({ min: -100, max: 100 }), {
      minLength: 7,
      maxLength: 1000,
      size: 'max',
    });
    fc.assert(
      fc.property(jitters, (centimetres) => {
        const altitudeAt = (index: number) =>
          100 + (60 * index) / (centimetres.length - 1) + (centimetres[index] ?? 0) / 100;
        const { gainM, highM, lowM } = figuresOf(walk(centimetres.length, altitudeAt));
        expect(Math.abs(gainM - 60)).toBeLessThanOrEqual(3);
        expect(Math.abs((highM ?? 0) - 160)).toBeLessThanOrEqual(1);
        expect(Math.abs((lowM ?? 0) - 100)).toBeLessThanOrEqual(1);
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('noise on the flat is not climbing', () => {
    expect(figuresOf(walk(720, (index) => (index % 2 ? 102 : 98))).gainM).toBeLessThan(5);
  });

  test('a missing altitude is not 0, but a beach is kept', () => {
    expect(figuresOf(walk(41, (index) => (index === 20 ? 0 : 1500)))).toMatchObject({ gainM: 0, lowM: 1500 });
    expect(figuresOf(walk(41, () => null))).toMatchObject({ gainM: 0, highM: null, lowM: null });
    expect(figuresOf(walk(4, (index) => index - 1))).toMatchObject({ highM: 2, lowM: -1 });
    expect([usableAltitude(0, null), usableAltitude(0, 0), usableAltitude(50, -1)]).toEqual([
      null,
      null,
      null,
    ]);
    expect(usableAltitude(0, 4)).toBe(0);
  });

  test('a height above the ellipsoid becomes a height above the sea', () => {
    const losAngeles = { ...fixAt(0, 0, 967), lat: 34.2, lon: -118.1 };
    expect(Math.abs((toSeaLevel(losAngeles).altM ?? 0) - 1000)).toBeLessThan(2);
    expect(toSeaLevel(fixAt(0, 0, null)).altM).toBeNull();
  });
});

describe('drawing', () => {
  test.each([0, 1, 2, 50])('a flat hike of %i points draws without NaN', (count) => {
    const meter = record(walk(count)).meter();
    const drawn = drawProfile(meter.profile(200), 300, 100);
    expect(`${drawn?.line}${drawn?.area}${meter.lines(100).join()}`).not.toMatch(/NaN|Infinity/);
    expect(drawn === null).toBe(count < 2);
  });

  test('a 24-hour hike is thinned for drawing', () => {
    const meter = record(walk(17_280)).meter();
    expect(meter.lines(1500).flat().length).toBeLessThan(1505);
    expect(meter.profile(200).flat().length).toBeLessThan(205);
  });
});
