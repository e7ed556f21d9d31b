import { distanceM, METRES_PER_MILE, type Bounds } from '@/lib/geo/point';
import { kindOf } from '@/lib/places/categories';
import type { Feature } from '@/lib/places/types';

/** Places of at least this worth are chosen before all others. */
export const PRIZED_WORTH = 65;

const LOSS_AT_25_MILES = 0.4;

function sizeBonus([west, south, east, north]: Bounds): number {
  const acrossM = distanceM({ lat: south, lon: west }, { lat: north, lon: east });
  return Math.max(-6, Math.min(24, 5 * Math.log2(acrossM / 600)));
}

/** How much a feature is worth a stop, wherever it lies. */
export function worthOf({ tags, name, bounds, category }: Feature): number {
  let worth = kindOf(tags)?.worth ?? 0;
  if (!name) worth *= 0.6;
  if (tags.wikipedia) worth += 22;
  // Mass imports gave minor summits and ponds a Wikidata entry, so it says little.
  else if (tags.wikidata) worth += 2;
  if (tags.tourism === 'attraction') worth += 15;
  if (tags.website) worth += 4;
  if (tags.network === 'nwn' || tags.network === 'iwn') worth += 10;
  if (bounds && category !== 'waterfall' && category !== 'landmark') worth += sizeBonus(bounds);
  return Math.max(1, worth);
}

export const scoreOf = (worth: number, offM: number) =>
  worth * (1 - (LOSS_AT_25_MILES * offM) / (25 * METRES_PER_MILE));
