import { formatHeight, type UnitSystem } from '@/lib/format/units';

import { closureOf, type Closure } from './osm/closures';
import { needsPermit, tagFacts } from './osm/tagFacts';
import type { Fact, Place } from './types';

type Described = Pick<Place, 'name' | 'category' | 'tags' | 'guide'>;

export interface Warning {
  /** A word or two, for a row. */
  short: string;
  title: string;
  message: string;
}

const WARNINGS: Record<Closure | 'permit', Warning> = {
  military: {
    short: 'Military area',
    title: 'Military area',
    message: 'The map puts this on military ground, which is closed to the public and can be dangerous.',
  },
  private: {
    short: 'Private',
    title: 'Private property',
    message: 'The map marks this as private. Go only with the owner’s permission.',
  },
  customers: {
    short: 'Customers only',
    title: 'Customers only',
    message: 'The map marks this as open only to customers or guests.',
  },
  closed: { short: 'Closed', title: 'Closed to the public', message: 'The map marks this place as closed.' },
  gone: {
    short: 'Abandoned or gone',
    title: 'Abandoned or gone',
    message: 'The map says that this is out of use or no longer there.',
  },
  unofficial: {
    short: 'Unofficial',
    title: 'Not an official trail',
    message: 'The map marks this as unofficial or very hard to follow.',
  },
  permit: {
    short: 'Permit',
    title: 'Permit required',
    message: 'Ask the land’s manager for a permit before you go.',
  },
};

/** Why the public cannot simply turn up, or null. */
export function warningOf({ tags, name, guide }: Described): Warning | null {
  // Only the map puts remarks such as "(closed)" in its names.
  const closure = closureOf(Object.keys(tags).length > 0 ? { ...tags, name } : tags);
  if (closure) return WARNINGS[closure];
  return needsPermit(tags) || guide?.effort === 'permit' ? WARNINGS.permit : null;
}

/** The warning as a row shows it: "Permit", "Private". */
export const cautionOf = (place: Described) => warningOf(place)?.short ?? null;

/** What is known of a place, in plain words and the user's units. The guide's figure outranks the map's. */
export function factsOf({ tags, guide, category }: Described, units: UnitSystem): Fact[] {
  const mapped = tagFacts(tags, units);
  if (guide?.figureM === undefined) return mapped;
  const label = category === 'waterfall' ? 'Height' : 'Elevation';
  return [
    { label, value: formatHeight(guide.figureM, units) },
    ...mapped.filter((fact) => fact.label !== label),
  ];
}
