import fc from 'fast-check';

import { tagFacts } from './tagFacts';
import { mergeTags, usefulTags } from './tags';

it.each([
  ["620'", '620 ft'],
  ['4,050 ft', '4,050 ft'],
  ['432\'1"', '432 ft'],
  ['189', '620 ft'],
  ['30,5 m', '100 ft'],
  ['about ten metres', 'about ten metres'],
])('shows a height of %s as %s', (height, value) => {
  expect(tagFacts({ height }, 'imperial')).toEqual([{ label: 'Height', value }]);
});

it('uses metres for someone who chose them', () => {
  expect(tagFacts({ ele: "620'" }, 'metric')).toEqual([{ label: 'Elevation', value: '189 m' }]);
});

it.each([
  ['www.nps.gov/crla', 'https://www.nps.gov/crla'],
  ['http://example.org;https://example.com', 'http://example.org/'],
  ['HTTPS://Example.org/"><b>', 'https://example.org/%22%3E%3Cb%3E'],
  ['example.org:99999', undefined],
  ['javascript:alert(1)', undefined],
  ['tel:5551234', undefined],
  ['ask at the gate', undefined],
])('links the website %s to %s', (website, url) => {
  expect(tagFacts({ website }, 'metric')[0]?.url).toBe(url);
});

it('links a Wikipedia article in its own language', () => {
  expect(tagFacts({ wikipedia: 'en:Multnomah Falls' }, 'metric')[0]?.url).toBe(
    'https://en.wikipedia.org/wiki/Multnomah_Falls',
  );
});

it('prefers the amount of a fee, and shows an unknown value as it is written', () => {
  const tags = { fee: 'Yes', charge: '5 USD', dog: 'constructor', access: 'permit', source: 'survey' };
  expect(tagFacts(tags, 'metric')).toEqual([
    { label: 'Fee', value: '5 USD' },
    { label: 'Permit', value: 'Required' },
    { label: 'Dogs', value: 'Constructor' },
  ]);
});

it('turns any text into words, and into no link but a plain web address', () => {
  const piece = fc.constantFrom(
    ...[
      'https://',
      'javascript:',
      'en:',
      'example.org',
      'ft',
      'km',
      '12',
      '9'.repeat(400),
      '<b>',
      '🏞',
      'نهر',
    ],
    ...'.,;:/\\@#?%-\'" \n\u202e',
    '\ud83d',
  );
  const keys = [
    'height',
    'ele',
    'distance',
    'charge',
    'operator',
    'dog',
    'fee',
    'fee:conditional',
    'website',
    'wikipedia',
  ];
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 6 }), (text) => {
      for (const { value, url } of tagFacts(Object.fromEntries(keys.map((key) => [key, text])), 'imperial')) {
        expect(value).not.toMatch(/^$|NaN|Infinity|e\+/);
        if (url) expect(url).toMatch(/^https?:\/\/[a-z\d.:-]+\/[!#-;=?-~]*$/);
      }
    }),
    { seed: 3, numRuns: 2000 },
  );
});

it.each([
  [{ fee: 'no', 'fee:conditional': 'yes @ (May-Sep)' }, 'Yes from May to September. Otherwise: None'],
  [
    { fee: 'no', 'fee:conditional': 'yes @ (May-Sep)', charge: '8 USD' },
    '8 USD from May to September. Otherwise: None',
  ],
  [{ fee: '$5' }, '$5'],
  [{ fee: 'donation' }, 'Donation'],
])('keeps the fee of %j', (tags, value) => {
  expect(tagFacts(usefulTags(tags), 'imperial')).toEqual([{ label: 'Fee', value }]);
});

it('shows the strictest fact of a place’s parts, in either order', () => {
  const easy = { tags: { sac_scale: 'hiking', fee: 'no', dog: 'yes', wheelchair: 'yes' } };
  const hard = { tags: { sac_scale: 'demanding_alpine_hiking', fee: '$5', dog: 'no', wheelchair: 'no' } };
  for (const parts of [
    [easy, hard],
    [hard, easy],
  ]) {
    expect(tagFacts(mergeTags(parts), 'imperial').map(({ value }) => value)).toEqual([
      'Demanding alpine climb',
      '$5',
      'Not allowed',
      'Not accessible',
    ]);
  }
});
