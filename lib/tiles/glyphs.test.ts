import fc from 'fast-check';

import { mapLabel } from './glyphs';

test.each([
  ['Puʻuhonua o Hōnaunau', "Pu'uhonua o Hōnaunau"],
  ['Devil’s Den – North', "Devil's Den - North"],
  ['Can\u0303on City', 'Cañon City'],
  ['Hồ Tây 🌊 Falls', 'Ho Tây Falls'],
  ['{name}', '{name}'],
  [`${'Long '.repeat(20)}Trail`, `${'Long '.repeat(10).trim()}...`],
])('%s is written %s', (name, label) => {
  expect(mapLabel(name)).toBe(label);
});

test('no label needs a glyph file that is not bundled', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) => /^[ -\u01ff]*$/.test(mapLabel(name))),
    { seed: 1 },
  );
});
