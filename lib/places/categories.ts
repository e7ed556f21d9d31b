import type { Category, Layer, Tags } from './types';

export const CATEGORY_LABELS: Record<Category, { one: string; many: string }> = {
  waterfall: { one: 'Waterfall', many: 'Waterfalls' },
  trail: { one: 'Trail', many: 'Trails' },
  park: { one: 'Park', many: 'Parks' },
  scenic: { one: 'Scenic spot', many: 'Scenic spots' },
  lake: { one: 'Lake', many: 'Lakes' },
  beach: { one: 'Beach', many: 'Beaches' },
  landmark: { one: 'Landmark', many: 'Landmarks' },
};

export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;
type ElementType = (typeof ELEMENT_TYPES)[number];

export interface Kind {
  key: string;
  value: string;
  category: Category;
  label: string;
  /** 0 to 100: how much a place of this kind is worth a stop, before its own fame and size. */
  worth: number;
  /** Rare enough to be asked for along a whole route at once. */
  isHighlight: boolean;
  mayBeUnnamed: boolean;
  /** The element types that the server is asked for. */
  types: readonly ElementType[];
  /** Narrows the tag on the phone. */
  when?: (tags: Tags) => boolean;
}

function kind(tag: string, category: Category, label: string, worth: number, rest?: Partial<Kind>): Kind {
  const [key = '', value = ''] = tag.split('=');
  const defaults = { isHighlight: false, mayBeUnnamed: false, types: ELEMENT_TYPES };
  return { key, value, category, label, worth, ...defaults, ...rest };
}

const POINTS = ['node', 'way'] as const;
const AREAS = ['way', 'relation'] as const;
const highlight = { isHighlight: true, types: POINTS };
const sight = { ...highlight, mayBeUnnamed: true };

const has = (key: string, pattern: RegExp) => ({ when: (tags: Tags) => pattern.test(tags[key] ?? '') });

// State parks carry the national park tag too, and say so in their title or name.
const isLesserPark = ({ protection_title, name }: Tags) =>
  /\b(state|provincial|regional|county) /i.test(`${protection_title} ${name}`);

/** One-way paths for bikes are downhill runs, unsafe on foot. */
const isForWalking = ({ oneway, bicycle, foot, 'mtb:scale': bikeGrade }: Tags) =>
  oneway !== 'yes' || !(bikeGrade || bicycle === 'designated') || foot === 'yes' || foot === 'designated';

// The park tag is also put on sports grounds, and an import put it on historic districts.
const isGreenSpace = ({ historic, name = '' }: Tags) =>
  historic !== 'district' &&
  !/\b(ball ?(park|field)|basketball|playground|tot lot|sports complex)s?\b/i.test(name);

/** Drives both the queries and the reading of replies. The first row that fits wins. */
export const KINDS: readonly Kind[] = [
  kind('waterway=waterfall', 'waterfall', 'Waterfall', 70, sight),
  kind('natural=waterfall', 'waterfall', 'Waterfall', 70, sight),
  kind('natural=arch', 'landmark', 'Natural arch', 70, highlight),
  kind('natural=geyser', 'landmark', 'Geyser', 70, highlight),
  kind('boundary=national_park', 'park', 'Park', 40, {
    ...highlight,
    types: ELEMENT_TYPES,
    when: isLesserPark,
  }),
  kind('boundary=national_park', 'park', 'National park', 70, { ...highlight, types: ELEMENT_TYPES }),
  // Many US national parks are mapped as protected areas, and only their title tells.
  kind('protection_title=National Park', 'park', 'National park', 70, { ...highlight, types: AREAS }),
  kind('natural=hot_spring', 'landmark', 'Hot spring', 50, highlight),
  kind('natural=volcano', 'landmark', 'Volcano', 50, highlight),
  kind('tourism=viewpoint', 'scenic', 'Viewpoint', 35, sight),

  kind('natural=beach', 'beach', 'Beach', 35),
  kind('highway=trailhead', 'trail', 'Trailhead', 35, { types: POINTS }),
  kind('natural=cave_entrance', 'landmark', 'Cave', 35, { types: POINTS }),
  kind('route=hiking', 'trail', 'Hiking route', 35, { types: ['relation'] }),
  kind('route=foot', 'trail', 'Walking route', 20, { types: ['relation'] }),
  kind('highway=path', 'trail', 'Trail', 15, { types: ['way'], when: isForWalking }),
  kind('mountain_pass=yes', 'scenic', 'Mountain pass', 18, { types: ['node'] }),
  kind('tower:type=observation', 'scenic', 'Lookout tower', 20, { types: POINTS }),

  kind('natural=water', 'lake', 'Lake', 16, has('water', /^(lake|oxbow|lagoon|)$/)),
  kind('natural=water', 'lake', 'Reservoir', 12, has('water', /^reservoir$/)),
  kind('natural=water', 'lake', 'Pond', 10, has('water', /^pond$/)),
  kind('landuse=reservoir', 'lake', 'Reservoir', 12),

  kind('leisure=nature_reserve', 'park', 'Nature reserve', 20),
  kind('boundary=protected_area', 'park', 'Protected area', 20, { types: AREAS }),
  kind('leisure=park', 'park', 'Park', 10, { when: isGreenSpace }),

  kind('natural=glacier', 'landmark', 'Glacier', 20),
  kind('natural=gorge', 'landmark', 'Gorge', 20, { types: POINTS }),
  kind('natural=crater', 'landmark', 'Crater', 20, { types: POINTS }),
  kind('natural=dune', 'landmark', 'Dune', 18, { types: POINTS }),
  kind('natural=rock', 'landmark', 'Rock formation', 18, { types: POINTS }),
  kind('natural=cliff', 'landmark', 'Cliff', 14, { types: POINTS }),
  kind('natural=peak', 'landmark', 'Summit', 12, { types: ['node'] }),
  kind('natural=cape', 'landmark', 'Cape', 10, { types: ['node'] }),
  kind('natural=spring', 'landmark', 'Spring', 10, { types: ['node'] }),
];

export const NOT_LAKES = ['river', 'stream', 'canal', 'ditch', 'wastewater', 'basin', 'moat'];

const CLOSED = ['private', 'no', 'customers'];

const LEFT_OUT = new Map(
  Object.entries({
    foot: ['no', 'private'],
    disused: ['yes'],
    abandoned: ['yes'],
    informal: ['yes'],
    trail_visibility: ['no', 'horrible'],
    footway: ['sidewalk', 'crossing', 'access_aisle', 'traffic_island'],
    water: NOT_LAKES,
    landuse: ['basin'],
    reservoir_type: ['tailings', 'sewage'],
    leisure: ['swimming_pool', 'dog_park'],
    amenity: ['fountain'],
    golf: ['water_hazard', 'lateral_water_hazard'],
    boundary: ['aboriginal_lands'],
    protect_class: ['22', '24'],
  }),
);

export const isClosed = (tags: Tags) => CLOSED.includes(tags.access ?? '');

function isLeftOut(tags: Tags): boolean {
  if (isClosed(tags) && !/^(yes|designated|permissive|permit)$/.test(tags.foot ?? '')) return true;
  return Object.keys(tags).some((key) => LEFT_OUT.get(key)?.includes(tags[key] ?? ''));
}

/** A place has far fewer tags than there are kinds, so its tags are looked up. */
const KINDS_BY_VALUE = new Map(
  KINDS.map(({ value }) => [value, KINDS.filter((other) => other.value === value)]),
);

/** Null for what is not an outdoor place, or not open to the public. */
export function kindOf(tags: Tags): Kind | null {
  const match = Object.values(tags)
    .flatMap((value) => KINDS_BY_VALUE.get(value) ?? [])
    .filter(({ key, value, when }) => tags[key] === value && (when?.(tags) ?? true))
    .sort((a, b) => KINDS.indexOf(a) - KINDS.indexOf(b))[0];
  return match && !isLeftOut(tags) ? match : null;
}

export const layerOf = ({ isHighlight, category }: Kind): Layer => (isHighlight ? 'highlights' : category);
