import type { Category, Layer, Tags } from '@/lib/places/types';

import { closureOf, isPulledDown } from './closures';
import { isOuting } from './outings';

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

/** One-way paths for bikes are downhill runs, unsafe on foot. */
const isForWalking = ({ oneway, bicycle, foot, 'mtb:scale': bikeGrade }: Tags) =>
  oneway !== 'yes' || !(bikeGrade || bicycle === 'designated') || foot === 'yes' || foot === 'designated';

/** Parks of every rank share their tags, even `national_park`. The title or the name tells them apart. */
const PARK_TITLES: [pattern: RegExp, label: string, worth: number][] = [
  [/\bnational park\b(?! service)/i, 'National park', 70],
  [/\bnational monument\b/i, 'National monument', 55],
  [/\bnational (sea|lake)shore\b/i, 'National shore', 55],
  [/\bstate (\w+ )?(park|reservation)\b/i, 'State park', 45],
  [/\b(national|state) recreation area\b/i, 'Recreation area', 36],
  [/\b(natural|scenic) area\b/i, 'Natural area', 32],
  [/\b(nature|environmental) cent(er|re)\b/i, 'Nature center', 30],
  [/\b(arboretum|botanic(al)? gardens?)\b/i, 'Garden', 28],
  [/\b(provincial|regional|county) (\w+ )?park\b/i, 'Regional park', 24],
  [/\b(national|state) forest\b/i, 'Forest', 20],
  [/\b(game lands?|game area|hunting|wildlife management)\b/i, 'Hunting land', 4],
];

/** Drives both the queries and the reading of replies. The first row that fits wins. */
export const KINDS: readonly Kind[] = [
  kind('waterway=waterfall', 'waterfall', 'Waterfall', 70, sight),
  kind('natural=waterfall', 'waterfall', 'Waterfall', 70, sight),
  kind('natural=arch', 'landmark', 'Natural arch', 70, highlight),
  kind('natural=geyser', 'landmark', 'Geyser', 70, highlight),
  kind('boundary=national_park', 'park', 'National park', 70, { ...highlight, types: ELEMENT_TYPES }),
  // Many US national parks are mapped as protected areas, and only their title tells.
  kind('protection_title=National Park', 'park', 'National park', 70, { ...highlight, types: AREAS }),
  kind('natural=hot_spring', 'landmark', 'Hot spring', 50, highlight),
  kind('natural=volcano', 'landmark', 'Volcano', 50, highlight),
  kind('tourism=viewpoint', 'scenic', 'Viewpoint', 38, sight),

  kind('natural=beach', 'beach', 'Beach', 35),
  kind('highway=trailhead', 'trail', 'Trailhead', 35, { types: POINTS }),
  kind('natural=cave_entrance', 'landmark', 'Cave', 35, { types: POINTS }),
  kind('route=hiking', 'trail', 'Hiking route', 22, { types: ['relation'] }),
  kind('route=foot', 'trail', 'Walking route', 16, { types: ['relation'] }),
  kind('highway=path', 'trail', 'Trail', 13, { types: ['way'], when: isForWalking }),
  kind('mountain_pass=yes', 'scenic', 'Mountain pass', 18, { types: ['node'] }),
  kind('tower:type=observation', 'scenic', 'Lookout tower', 24, {
    types: POINTS,
    when: (tags) => !isPulledDown(tags),
  }),

  kind('natural=water', 'lake', 'Lake', 22, has('water', /^(lake|oxbow|lagoon|)$/)),
  kind('natural=water', 'lake', 'Reservoir', 18, has('water', /^reservoir$/)),
  kind('natural=water', 'lake', 'Pond', 12, has('water', /^pond$/)),
  kind('landuse=reservoir', 'lake', 'Reservoir', 18),

  kind('leisure=nature_reserve', 'park', 'Nature reserve', 20),
  kind('boundary=protected_area', 'park', 'Protected area', 20, { types: AREAS }),
  kind('leisure=park', 'park', 'Park', 10),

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

/** A place has far fewer tags than there are kinds, so its tags are looked up. */
const KINDS_BY_VALUE = new Map(
  KINDS.map(({ value }) => [value, KINDS.filter((other) => other.value === value)]),
);
const NO_KINDS: readonly Kind[] = [];

function withParkTitle(park: Kind, title: string): Kind {
  const [, label, worth] = PARK_TITLES.find(([pattern]) => pattern.test(title)) ?? [];
  return label && worth ? { ...park, label, worth } : park;
}

/** What the tags say that a thing is, whether or not anyone can visit it. */
export function taggedKind(tags: Tags, name = tags.name): Kind | null {
  let match: Kind | undefined;
  for (const key in tags) {
    for (const kind of KINDS_BY_VALUE.get(tags[key]!) ?? NO_KINDS) {
      const isEarlier = !match || KINDS.indexOf(kind) < KINDS.indexOf(match);
      if (kind.key === key && isEarlier && (kind.when?.(tags) ?? true)) match = kind;
    }
  }
  if (match?.category !== 'park') return match ?? null;
  return withParkTitle(match, `${tags.protection_title ?? ''}, ${name ?? ''}`);
}

/** Null for what is no outing, or not open to the public. */
export function kindOf(tags: Tags): Kind | null {
  const match = taggedKind(tags);
  return match && isOuting(tags, match.category) && !closureOf(tags) ? match : null;
}

export const layerOf = ({ isHighlight, category }: Kind): Layer => (isHighlight ? 'highlights' : category);
