import { countOf, foldText, joinFacts } from './text';
import { formatDate, formatDriveTime } from './time';
import { formatDistance, formatHeight, formatRange, formatWholeDistance } from './units';

test('distances and heights follow the unit system', () => {
  expect(formatDistance(9000, 'imperial')).toBe('5.6 mi');
  expect(formatDistance(1_234_560, 'metric')).toBe('1,234.6 km');
  expect(formatWholeDistance(371_800, 'imperial')).toBe('231 mi');
  expect(formatWholeDistance(400, 'imperial')).toBe('0.2 mi');
  expect(formatRange(15, 'metric')).toBe('24 km');
  expect(formatHeight(1609.344, 'imperial')).toBe('5,280 ft');
  expect(formatHeight(-0.2, 'metric')).toBe('0 m');
  expect(formatHeight(null, 'metric')).toBe('—');
});

test('drive times carry minutes into hours and run past a day', () => {
  expect([300, 3590, 29.5 * 3600].map(formatDriveTime)).toEqual(['0:05', '1:00', '29:30']);
});

test('dates are local', () => {
  expect(formatDate(new Date(2026, 6, 4, 23, 59))).toBe('Jul 4, 2026');
});

test('folding ignores case, accents and punctuation', () => {
  expect([' St. Louis', 'Española', 'Coeur d’Alene'].map(foldText)).toEqual([
    'st louis',
    'espanola',
    'coeur dalene',
  ]);
});

test('counts take a plural', () => {
  expect([countOf(1, 'stop'), countOf(3, 'stop'), countOf(2, 'beach', 'beaches')]).toEqual([
    '1 stop',
    '3 stops',
    '2 beaches',
  ]);
});

test('missing facts are left out, and a dot stays with the fact before it', () => {
  expect(joinFacts('mile 5', null, '', false, 'Oregon')).toBe('mile 5\u00a0· Oregon');
});
