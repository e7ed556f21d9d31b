import { CATEGORIES, type Tags } from '@/lib/places/types';

import { kindOf, KINDS, taggedKind } from './kinds';
import { usefulTags } from './tags';

test('every category has a kind', () => {
  expect(new Set(KINDS.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

test.each<[Tags, string]>([
  [{ waterway: 'waterfall', tourism: 'viewpoint' }, 'Waterfall'],
  [{ natural: 'water' }, 'Lake'],
  [{ natural: 'water', water: 'reservoir' }, 'Reservoir'],
  [{ boundary: 'national_park', name: 'Arches National Park' }, 'National park'],
  [{ boundary: 'protected_area', protection_title: 'National Park' }, 'National park'],
  [{ boundary: 'national_park', name: 'Smith Rock State Park' }, 'State park'],
  [{ natural: 'beach', access: 'permit' }, 'Beach'],
  [{ highway: 'path', oneway: 'yes' }, 'Trail'],
  [{ highway: 'path', oneway: 'yes', 'mtb:scale': '2', foot: 'yes' }, 'Trail'],
  [{ leisure: 'park', name: 'Kimball Park' }, 'Park'],
  [{ highway: 'path', access: 'no', foot: 'yes' }, 'Trail'],
  [{ leisure: 'nature_reserve', name: 'State Game Lands Number 88' }, 'Hunting land'],
  [{ leisure: 'park', name: 'Crissy Field' }, 'Park'],
  [{ leisure: 'park', name: 'Jackson Square', wikipedia: 'en:Jackson Square' }, 'Park'],
  [{ natural: 'water', name: 'Square Lake' }, 'Lake'],
  [{ highway: 'path', name: 'Natural Bridge Trail', 'abandoned:railway': 'rail' }, 'Trail'],
  [{ highway: 'trailhead', name: 'Fern Gap Parking Lot' }, 'Trailhead'],
  [{ route: 'hiking', name: 'Mist Trail - Nevada Fall' }, 'Hiking route'],
  [{ natural: 'peak', 'tower:type': 'observation', 'demolished:man_made': 'tower' }, 'Summit'],
  [{ natural: 'beach', opening_hours: 'Mo off; Tu-Su 09:00-18:00' }, 'Beach'],
])('%j is a %s, also from the name and tags that are kept', (tags, label) => {
  expect(kindOf(tags)?.label).toBe(label);
  expect(taggedKind(usefulTags(tags), tags.name)?.label).toBe(label);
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
  { leisure: 'park', name: 'Milroy Baseball Fields' },
  { leisure: 'park', name: 'Mifflin County Practice Fields' },
  { leisure: 'park', name: 'College Township Water Authority' },
  { natural: 'water', name: 'Drainage Pond' },
  { natural: 'water', name: 'Stormwater Retention Basin 4' },
  { natural: 'water', name: 'Track Pan Reservoir (abandoned)' },
  { route: 'hiking', network: 'lwn', name: 'Oberdorf - Sennhütte' },
  { route: 'hiking', network: 'rwn', 'network:type': 'node_network', name: '12-34' },
  { highway: 'path', name: 'Kettle Connector' },
  { highway: 'path', name: 'Greene Street' },
  { route: 'hiking', name: 'Obersattel -fixme' },
  { leisure: 'park', name: 'Elk County Youth Park' },
  { man_made: 'tower', 'tower:type': 'observation', name: 'Bird Blind' },
])('%j is left out', (tags) => {
  expect(kindOf(tags)).toBeNull();
});
