import { kindOf, KINDS } from './categories';
import { usefulTags } from './osm/tags';
import { CATEGORIES, type Tags } from './types';

test('every category has a kind', () => {
  expect(new Set(KINDS.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

test.each<[Tags, string]>([
  [{ waterway: 'waterfall', tourism: 'viewpoint' }, 'Waterfall'],
  [{ natural: 'water' }, 'Lake'],
  [{ natural: 'water', water: 'reservoir' }, 'Reservoir'],
  [{ boundary: 'national_park', name: 'Arches National Park' }, 'National park'],
  [{ boundary: 'protected_area', protection_title: 'National Park' }, 'National park'],
  [{ boundary: 'national_park', name: 'Smith Rock State Park' }, 'Park'],
  [{ natural: 'beach', access: 'permit' }, 'Beach'],
  [{ highway: 'path', oneway: 'yes' }, 'Trail'],
  [{ highway: 'path', oneway: 'yes', 'mtb:scale': '2', foot: 'yes' }, 'Trail'],
  [{ leisure: 'park', name: 'Kimball Park' }, 'Park'],
  [{ highway: 'path', access: 'no', foot: 'yes' }, 'Trail'],
])('%j is a %s, also from the tags that are kept', (tags, label) => {
  expect(kindOf(tags)?.label).toBe(label);
  expect(kindOf(usefulTags(tags))?.label).toBe(label);
});

test.each<Tags>([
  { natural: 'beach', access: 'private' },
  { natural: 'water', water: 'river' },
  { natural: 'water', water: 'wastewater' },
  { natural: 'water', golf: 'water_hazard' },
  { highway: 'path', informal: 'yes' },
  { tourism: 'viewpoint', disused: 'yes' },
  { leisure: 'water' },
  { highway: 'path', oneway: 'yes', 'mtb:scale': '2' },
  { leisure: 'park', historic: 'district' },
  { leisure: 'park', name: 'Mill Street Ball Park' },
])('%j is left out', (tags) => {
  expect(kindOf(tags)).toBeNull();
});
