import { METRES_PER_MILE as MILE } from '@/lib/geo/point';
import { formatDetour, formatMarker, formatStretches } from './route';

it('never shows a place in the last third before two thirds, nor past the end', () => {
  expect(formatMarker(33.4 * MILE, 50 * MILE, 'imperial')).toBe('mile 34');
  expect(formatMarker(50.2 * MILE, 50.2 * MILE, 'imperial')).toBe('mile 50');
});

it('names stretches in either unit', () => {
  expect(formatStretches([[50_000, 100_000]], 'imperial')).toBe('Miles 31–62');
  expect(formatStretches([[50_000, 100_000]], 'metric')).toBe('Kilometers 50–100');
});

it.each([
  [24 * 60, '+24 min, 14 mi of driving'],
  [95 * 60, '+1 h 35 min, 14 mi of driving'],
  [10, 'On the way'],
])('words a detour of %d s', (durationS, words) => {
  expect(formatDetour({ durationS, distanceM: 14 * MILE }, 'imperial')).toBe(words);
});
