import { boundsAround, boundsOf, unionOf } from '@/lib/geo/bounds';
import { cellAt } from '@/lib/geo/grid';
import { toLatLon, type Bounds, type LatLon, type Position } from '@/lib/geo/point';
import type { Feature, Layer, Tags } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/slices';

import { isMilitaryGround } from './closures';
import { idOf, type Element } from './elements';
import { kindOf, layerOf } from './kinds';
import { closedArea } from './militaryGround';
import { isLongDistance } from './outings';
import { readShapes, type Shape } from './shapes';
import { usefulTags } from './tags';
import { isPocketSized } from './worth';

/** Bounds only rank and merge places, and some sea reserves span half the world. */
const BOUNDS_REACH_M = 200_000;

const STAGE =
  /(^|[\s,:(–-]+)(E\d\d|([Ss]tage|[Ss]ection|[Ss]egment|[ÉEée]tapp?[ae]|[Tt]appa|[Vv]ariante?) (\d+|[A-Z]))\b.*/;
/** "Via Alpina Red R57". E and a number is a whole European path. */
const STAGE_CODE = / [A-DF-Z]\d{1,3}$/;

/** Of several names joined by semicolons, the first. The stages of a long trail go by the trail's name. */
function nameIn(tags: Tags): string {
  const name = (tags['name:en'] || tags.name || '').replace(/;.*/s, '').trim();
  if (!tags.route && tags.highway !== 'path') return name;
  const whole = name.replace(STAGE, '') || name;
  return isLongDistance(tags) ? whole.replace(STAGE_CODE, '') : whole;
}

/** A point on the feature itself, in the ground that was asked for where there is one. */
function pointAmong(vertices: Position[], cells?: ReadonlySet<number>): LatLon | null {
  const vertex = vertices.find((position) => cells?.has(cellAt(toLatLon(position)))) ?? vertices[0];
  return vertex ? toLatLon(vertex) : null;
}

function boundsNear(point: LatLon, [west, south, east, north]: Bounds): Bounds | undefined {
  const reach = boundsAround(point, BOUNDS_REACH_M);
  const near: Bounds = [
    Math.max(west, reach[0]),
    Math.max(south, reach[1]),
    Math.min(east, reach[2]),
    Math.min(north, reach[3]),
  ];
  return near[0] <= near[2] && near[1] <= near[3] ? near : undefined;
}

interface Wanted {
  layers: readonly Layer[];
  cells?: ReadonlySet<number>;
}

function toFeature(element: Element, { lines, middle }: Shape, wanted: Wanted): Feature | null {
  const { tags, bounds: sent } = element;
  const kind = kindOf(tags);
  const name = nameIn(tags);
  if (!kind || !wanted.layers.includes(layerOf(kind)) || !(name || kind.mayBeUnnamed)) return null;

  const vertices = lines.flat();
  const point = pointAmong(vertices, wanted.cells) ?? middle;
  if (!point) return null;

  const feature: Feature = {
    id: idOf(element),
    name,
    kind: kind.label,
    category: kind.category,
    source: 'osm',
    lat: point.lat,
    lon: point.lon,
    tags: usefulTags(tags),
  };
  if (lines.length > 0) feature.lines = lines;
  if (sent || feature.lines) {
    const whole: Bounds = sent ? [sent.minlon, sent.minlat, sent.maxlon, sent.maxlat] : boundsOf(vertices);
    feature.bounds = boundsNear(point, whole);
  }
  return feature;
}

export async function toFeatures(elements: Element[], wanted: Wanted): Promise<Feature[]> {
  const shapeOf = await readShapes(elements);
  const closedAreas = elements
    .filter(({ tags }) => isMilitaryGround(tags))
    .map((area) => closedArea(shapeOf(area).lines));
  const features: Feature[] = [];
  await forEachInSlices(
    elements,
    (element) => {
      const feature = toFeature(element, shapeOf(element), wanted);
      if (feature && !isPocketSized(feature) && !closedAreas.some((holds) => holds(feature)))
        features.push(feature);
    },
    'rows',
  );
  return features;
}

/** One feature for each mapped object, where several replies each held a piece of its line. */
export async function joinPieces(pieces: readonly Feature[]): Promise<Feature[]> {
  const byId = new Map<string, Feature>();
  await forEachInSlices(pieces, (piece) => {
    const first = byId.get(piece.id);
    if (!first) byId.set(piece.id, piece);
    else if (piece.lines) {
      const bounds =
        first.bounds && piece.bounds ? unionOf(first.bounds, piece.bounds) : (first.bounds ?? piece.bounds);
      byId.set(piece.id, { ...first, lines: [...(first.lines ?? []), ...piece.lines], bounds });
    }
  });
  return [...byId.values()];
}
