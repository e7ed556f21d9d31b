import { factsOf } from './facts';

it.each([
  ["620'", '620 ft'],
  ['4,050 ft', '4,050 ft'],
  ['432\'1"', '432 ft'],
  ['189', '620 ft'],
  ['30,5 m', '100 ft'],
  ['about ten metres', 'about ten metres'],
])('shows a height of %s as %s', (height, value) => {
  expect(factsOf({ height }, 'imperial')).toEqual([{ label: 'Height', value }]);
});

it('uses metres for someone who chose them', () => {
  expect(factsOf({ ele: "620'" }, 'metric')).toEqual([{ label: 'Elevation', value: '189 m' }]);
});

it.each([
  ['www.nps.gov/crla', 'https://www.nps.gov/crla'],
  ['http://example.org;https://example.com', 'http://example.org'],
  ['javascript:alert(1)', undefined],
  ['tel:5551234', undefined],
  ['ask at the gate', undefined],
])('links the website %s to %s', (website, url) => {
  expect(factsOf({ website }, 'metric')[0]?.url).toBe(url);
});

it('links a Wikipedia article in its own language', () => {
  expect(factsOf({ wikipedia: 'en:Multnomah Falls' }, 'metric')[0]?.url).toBe(
    'https://en.wikipedia.org/wiki/Multnomah_Falls',
  );
});

it('prefers the amount of a fee, and leaves out what it cannot put in words', () => {
  const tags = { fee: 'Yes', charge: '5 USD', dog: 'constructor', access: 'permit', source: 'survey' };
  expect(factsOf(tags, 'metric')).toEqual([
    { label: 'Fee', value: '5 USD' },
    { label: 'Permit', value: 'Required' },
  ]);
});
