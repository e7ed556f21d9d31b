import { defaultName } from './name';
import { questNameSchema } from './types';

const spot = (label, lon = 0) => ({ label, lat: 0, lon });
const nameOf = (start, ...rest) => defaultName({ start, vias: rest.slice(0, -1), destination: rest.at(-1) });

test.each([
  ['Moab', 'Aspen', 'Moab → Aspen'],
  ['a'.repeat(80), 'Aspen', `${'a'.repeat(51)}… → Aspen`],
  ['Moab', 'b'.repeat(80), `Moab → ${'b'.repeat(52)}…`],
  ['🌊'.repeat(40), 'b'.repeat(80), `${'🌊'.repeat(13)}… → ${'b'.repeat(29)}…`],
  ['ח'.repeat(80), 'יפו', `\u2068${'ח'.repeat(49)}…\u2069 → \u2068יפו\u2069`],
])('the default name tells both ends and can be saved (%#)', (from, to, name) => {
  expect(nameOf(spot(from), spot(to, 1))).toBe(name);
  expect(questNameSchema.parse(name)).toBe(name);
});

test('vias are named while they fit, and a round trip always names its far end', () => {
  const [denver, moab] = [spot('Denver'), spot('Moab', 4)];
  const many = [spot('Glenwood Springs', 1), spot('Grand Junction', 3), spot('Steamboat Springs', 2)];
  expect(nameOf(denver, spot('Durango', 2), moab)).toBe('Denver → Durango → Moab');
  expect(nameOf(denver, moab, denver)).toBe('Denver → Moab → Denver');
  expect(nameOf(denver, ...many, moab)).toBe('Denver → Moab');
  expect(nameOf(denver, ...many, denver)).toBe('Denver → Grand Junction → Denver');
});
