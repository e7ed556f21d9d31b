import { KINDS } from '@/lib/places/categories';
import type { Tags } from '@/lib/places/types';

const READ_BY_KINDS = [...KINDS.map(({ key }) => key), 'water', 'access', 'foot'];
const SIGNS_OF_FAME = ['wikipedia', 'wikidata', 'network', 'protect_class', 'protected_area'];
const FOR_VISITORS = [
  'operator',
  'website',
  'contact:website',
  'permit',
  'fee',
  'charge',
  'opening_hours',
  'ele',
  'height',
  'distance',
  'sac_scale',
  'dog',
  'wheelchair',
  'intermittent',
  'seasonal',
];

const USEFUL = new Set([...READ_BY_KINDS, ...SIGNS_OF_FAME, ...FOR_VISITORS]);

/** Mapped objects carry dozens of import and translation tags, which would fill the phone's storage. */
export function usefulTags(tags: Tags): Tags {
  const nameDecidesKind = tags.boundary === 'national_park';
  return Object.fromEntries(
    Object.entries(tags).filter(([key]) => USEFUL.has(key) || (nameDecidesKind && key === 'name')),
  );
}
