import { greatest } from 'd3-array';

import type { Tags } from '@/lib/places/types';

import { CLOSURE_TAGS } from './closures';
import { KINDS } from './kinds';

const READ_BY_KINDS = [...KINDS.map(({ key }) => key), 'water', ...CLOSURE_TAGS];
const SIGNS_OF_FAME = ['wikipedia', 'wikidata', 'network', 'protect_class', 'protected_area'];
const FOR_VISITORS = [
  'operator',
  'website',
  'contact:website',
  'permit',
  'access:conditional',
  'fee',
  'fee:conditional',
  'charge',
  'opening_hours',
  'ele',
  'height',
  'distance',
  'sac_scale',
  'dog',
  'dog:conditional',
  'wheelchair',
  'intermittent',
  'seasonal',
];

const USEFUL = new Set([...READ_BY_KINDS, ...SIGNS_OF_FAME, ...FOR_VISITORS]);

/** Mapped objects carry dozens of import and translation tags, which would fill the phone's storage. */
export const usefulTags = (tags: Tags): Tags =>
  Object.fromEntries(Object.entries(tags).filter(([key]) => USEFUL.has(key)));

/** From the most lenient to the strictest. `*` stands for any other value. */
const STRICTNESS = Object.entries({
  sac_scale: `* strolling hiking mountain_hiking demanding_mountain_hiking
    alpine_hiking demanding_alpine_hiking difficult_alpine_hiking`,
  fee: 'no free none 0 donation *',
  access: '* permit',
  foot: '* permit',
  permit: 'no *',
  dog: 'unleashed yes * leashed no',
  wheelchair: 'designated yes * limited no',
  intermittent: 'no *',
  seasonal: 'no *',
}).map(([key, values]) => ({ key, order: values.split(/\s+/) }));

/** The tags of one place from those of its parts, the best part first. Where they differ, the strictest fact holds. */
export function mergeTags(parts: readonly { tags: Tags }[]): Tags {
  const merged: Tags = {};
  for (const { tags } of parts.toReversed()) Object.assign(merged, tags);
  for (const { key, order } of STRICTNESS.filter((fact) => fact.key in merged)) {
    const values = parts.flatMap(({ tags }) => tags[key] ?? []);
    merged[key] = greatest(values, (value) => order.indexOf(order.includes(value) ? value : '*'))!;
  }
  return merged;
}
