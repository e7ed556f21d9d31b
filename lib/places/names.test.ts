import { stemOf } from './names';

test.each([
  'Fern Gap Trail',
  'Fern-Gap trail head',
  'Férn Gap Trail Trailhead',
  'Fern Gap Trailhead (Parking Lot)',
  'Ferngap car park',
])('%s is a namesake of Fern Gap', (name) => expect(stemOf(name)).toBe('ferngap'));

test('a word that only ends like a lot, or a trail in mid-name, is kept', () => {
  expect(['Camelot', 'Trail Creek'].map(stemOf)).toEqual(['camelot', 'trailcreek']);
});
