import { ascending, least, max } from 'd3-array';

import { unionOf } from '@/lib/geo/bounds';
import { isTrailhead } from '@/lib/places/osm/roles';
import { mergeTags } from '@/lib/places/osm/tags';
import { CATEGORIES } from '@/lib/places/types';

import { rangeOf } from './filter';
import type { KnownPlace, Part } from './merge';

const byId = (a: Part, b: Part) => ascending(a.feature.id, b.feature.id);
const isMapped = ({ source }: KnownPlace) => source === 'osm' || source === 'guide+osm';

/** Lowest first: today's guide, a stored copy of it, then by category, with a trail before its trailhead. */
const precedence = ({ feature }: Part) =>
  feature.guide
    ? Number(feature.listedAs !== undefined) - 2
    : 2 * CATEGORIES.indexOf(feature.category) + Number(isTrailhead(feature));

/** The guide's point or a trailhead, unless another part brings the place into a narrower range. */
function pointAmong(parts: readonly Part[]) {
  const nearest = (some: readonly Part[]) => least(some, (a, b) => a.point.offM - b.point.offM || byId(a, b));
  const { point } = nearest(parts)!;
  const range = rangeOf(point.offM);
  const preferred = parts[0]!.feature.guide
    ? parts[0]
    : nearest(parts.filter(({ feature }) => isTrailhead(feature)));
  return preferred && rangeOf(preferred.point.offM) === range ? preferred.point : point;
}

/** One place from its parts, named by the guide or else by the most notable. */
export function combineFeatures(parts: readonly Part[]): Part {
  if (parts.length === 1) return parts[0]!;
  const exact = parts.filter(({ feature }) => feature.source !== 'sample');
  const ranked = (exact.length > 0 ? exact : parts)
    .map((part) => ({ part, precedence: precedence(part) }))
    .sort((a, b) => a.precedence - b.precedence || b.part.worth - a.part.worth || byId(a.part, b.part))
    .map(({ part }) => part);
  const lead = ranked[0]!;
  const { guide, category } = lead.feature;
  const own = guide ? ranked : ranked.filter(({ feature }) => feature.category === category);
  const features = own.map(({ feature }) => feature);
  const boxes = features.flatMap(({ bounds }) => (bounds ? [bounds] : []));
  // What the map says today goes before a stored copy of it.
  const freshFirst = [...features.filter((one) => !one.listedAs), ...features.filter((one) => one.listedAs)];
  return {
    feature: {
      ...lead.feature,
      source: guide && features.some(isMapped) ? 'guide+osm' : lead.feature.source,
      tags: mergeTags(freshFirst),
      bounds: boxes.length > 0 ? boxes.reduce(unionOf) : undefined,
    },
    point: pointAmong(own),
    worth: guide ? lead.worth : max(own, ({ worth }) => worth)!,
  };
}
