import { pairs, range, sum } from 'd3-array';

import { distanceM } from '@/lib/geo/point';
import { fixAt, HIKE_START, movedBy, noise, walk, wandering } from '@/testing/hikeFixes';

import { createTrack, measureTrack } from './track';
import type { Fix } from './types';
import { formatGain } from './wording';

const SEEDS = [1, 2, 3, 4];
const ONE_HOUR = 720;
const figuresOf = (fixes: Fix[]) => measureTrack(fixes.map((fix) => ({ ...fix, segment: 0 }))).figures();

describe.each(SEEDS)('with noise from seed %i', (seed) => {
  test.each([
    [3, 0],
    [5, 0],
    [5, 0.9],
  ])(
    'standing for an hour, with %i m of altitude noise of memory %d, gains and covers nothing',
    (deviationM, memory) => {
      const standing = noise(seed + 50, ONE_HOUR, deviationM, memory).map((errorM, index) =>
        fixAt(index * 5, 0, 1000 + errorM),
      );
      const figures = figuresOf(wandering(standing, seed, 3, memory));
      expect(figures.gainM).toBeLessThan(5);
      expect(figures.distanceM).toBeLessThan(15);
    },
  );

  test.each([
    [3, 15],
    [5, 25],
    [10, 50],
  ])('an hour on the flat with %i m of altitude noise gains under %i m', (deviationM, limitM) => {
    const errors = noise(seed, ONE_HOUR, deviationM);
    expect(figuresOf(walk(ONE_HOUR, (index) => 1000 + errors[index]!)).gainM).toBeLessThan(limitM);
  });

  test('three hills of 100 m keep their height to within 8% under 5 m of noise', () => {
    const errors = noise(seed, ONE_HOUR, 5);
    const hills = walk(ONE_HOUR, (index) => 1050 - 50 * Math.cos((index / 120) * Math.PI) + errors[index]!);
    expect(Math.abs(figuresOf(hills).gainM - 300)).toBeLessThan(24);
  });

  test('switchbacks with 24 m legs at 25 m accuracy count in full', () => {
    const switchbacks = range(161).map((index) =>
      movedBy(fixAt(index * 5, index * 1.23, 1000 + index, 25), 0, 6 * Math.abs(((index + 4) % 8) - 4)),
    );
    expect(sum(pairs(switchbacks, distanceM))).toBeCloseTo(980, 0);
    expect(figuresOf(switchbacks)).toMatchObject({ distanceM: expect.closeTo(980, 0), gainM: 160 });
    expect(Math.abs(figuresOf(wandering(switchbacks, seed, 8, 0.99)).distanceM - 980)).toBeLessThan(60);
  });

  test('figures read after every fix end as those of the whole track', () => {
    const errors = noise(seed, 300, 4);
    const fixes = errors.map((errorM, index) => {
      const stepsWalked = Math.min(index, 100) + Math.max(0, index - 200);
      return fixAt(index * 5, stepsWalked * 6 + (index === 250 ? 70 : 0), 1000 + stepsWalked + errorM);
    });
    const track = createTrack();
    const live = wandering(fixes, seed, 2, 0.9).map((fix) => {
      track.add([fix], [{ from: HIKE_START, to: null }]);
      return track.stats().figures();
    });
    expect(live.at(-1)).toEqual(measureTrack(track.points).figures());
  });
});

test.each([10, 30, 40])('a first and a last altitude that are %i m off change nothing', (offM) => {
  const fixes = walk(60, (index) => 1000 + ({ 0: -offM, 59: offM }[index] ?? 0));
  expect(figuresOf(fixes)).toMatchObject({ gainM: 0, highM: 1000, lowM: 1000 });
});

test('a receiver that slides 130 m to its true height at the start has not climbed', () => {
  expect(figuresOf(walk(200, (index) => Math.min(1000, 870 + index * 8)))).toMatchObject({
    gainM: 0,
    lowM: 1000,
  });
});

test.each([
  [1, 5],
  [1, 160],
  [3, 160],
])('%i stray fixes after a silence, with %i s of silence to follow, add no distance', (count, afterS) => {
  const before = range(41).map((index) => fixAt(index * 5, index * 5));
  const strays = range(count).map((index) => movedBy(fixAt(360 + index * 5, 222, 160), 0, 800));
  const after = range(41).map((index) => fixAt(355 + count * 5 + afterS + index * 5, 245 + index * 5));
  expect(figuresOf([...before, ...strays, ...after])).toMatchObject({
    distanceM: expect.closeTo(445, 0),
    gainM: 0,
  });
});

test('a viewpoint reached through a silence, and left the same way, still counts', () => {
  expect(figuresOf([fixAt(0, 0), fixAt(300, 400), fixAt(600, 0)]).distanceM).toBeCloseTo(800, 0);
});

test('with no altitude the gain is a dash, and on the flat it is 0', () => {
  expect(formatGain(figuresOf(walk(20, () => null)), 'imperial')).toBe('—');
  expect(formatGain(figuresOf(walk(20)), 'imperial')).toBe('0 ft');
});
