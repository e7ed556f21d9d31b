import simplify from 'simplify-js';

import { cellAt } from '@/lib/geo/grid';
import { toLatLon, type LatLon, type Position } from '@/lib/geo/point';
import { kindOf, layerOf } from '@/lib/places/categories';
import type { Feature, Layer } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/clock';

import { middleOf, type Element, type Geometry } from './elements';
import { usefulTags } from './tags';

/** About 30 m, well under the tenth of a mile that distances are shown in. */
const TOLERANCE_DEGREES = 0.0003;

const toMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

function unbrokenParts(geometry: Geometry): LatLon[][] {
  const parts: LatLon[][] = [[]];
  for (const point of geometry) {
    if (point) parts[parts.length - 1]?.push(point);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

function linesOf({ geometry, members = [] }: Element): Position[][] {
  const geometries = geometry ? [geometry] : members.map((member) => member.geometry ?? []);
  return geometries.flatMap(unbrokenParts).map((part) => {
    const points = part.map(({ lat, lon }) => ({ x: lon, y: lat }));
    return simplify(points, TOLERANCE_DEGREES).map(({ x, y }): Position => [toMetre(x), toMetre(y)]);
  });
}

/** A point on the feature itself, in the ground that was asked for where there is one. */
function pointOn(lines: Position[][], cells?: ReadonlySet<number>): LatLon | null {
  const vertices = lines.flat();
  const vertex = vertices.find((position) => cells?.has(cellAt(toLatLon(position)))) ?? vertices[0];
  return vertex ? toLatLon(vertex) : null;
}

interface Wanted {
  layers: readonly Layer[];
  cells?: ReadonlySet<number>;
}

function toFeature(element: Element, { layers, cells }: Wanted): Feature | null {
  const { type, id, tags, bounds } = element;
  const kind = kindOf(tags);
  const name = (tags['name:en'] ?? tags.name ?? '').trim();
  if (!kind || !layers.includes(layerOf(kind)) || !(name || kind.mayBeUnnamed)) return null;

  const lines = linesOf(element);
  const point = pointOn(lines, cells) ?? middleOf(element);
  if (!point) return null;

  const feature: Feature = {
    id: `${type}/${id}`,
    name,
    category: kind.category,
    ...point,
    tags: usefulTags(tags),
  };
  if (bounds) feature.bounds = [bounds.minlon, bounds.minlat, bounds.maxlon, bounds.maxlat];
  if (lines.length > 0) feature.lines = lines;
  return feature;
}

export async function toFeatures(elements: Element[], wanted: Wanted): Promise<Feature[]> {
  const features: Feature[] = [];
  await forEachInSlices(elements, (element) => {
    const feature = toFeature(element, wanted);
    if (feature) features.push(feature);
  });
  return features;
}
