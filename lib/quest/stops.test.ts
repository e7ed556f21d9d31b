import { describeStops } from './stops';

test.each([
  ['saved', ['visited', 'skipped', null], '3 stops'],
  ['completed', ['visited', 'visited', 'skipped', null], '2 stops visited'],
  ['completed', ['skipped', null, null], '2 stops'],
  ['completed', ['skipped'], 'No stops visited'],
  ['completed', [], 'No stops'],
])('a %s Quest with %j reads "%s"', (status, outcomes, words) => {
  expect(describeStops({ status, stops: outcomes.map((outcome) => ({ outcome })) })).toBe(words);
});
