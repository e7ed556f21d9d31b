import { cellAt } from '@/lib/geo/grid';
import type { LatLon } from '@/lib/geo/point';

import { kindOf, layerOf } from '../categories';
import type { Feature, Layer, Tags } from '../types';
import groups from './places.json';

interface Group {
  /** Shared by the group's places. */
  tags: object;
  places: (LatLon & { name: string; tags?: object })[];
}

export interface SampleFeature {
  feature: Feature;
  kindLabel: string;
  layer: Layer;
  cell: number;
}

/** Far above any real OpenStreetMap id, so that a sample place is never taken for a mapped one. */
const FIRST_ID = 900_000_000_000;

export function readSampleFeatures(): SampleFeature[] {
  const places = (groups as Group[]).flatMap((group) =>
    group.places.map((place) => ({
      ...place,
      tags: { name: place.name, ...group.tags, ...place.tags } as Tags,
    })),
  );
  return places.map((place, index) => {
    const kind = kindOf(place.tags);
    if (!kind) throw new Error(`The sample place "${place.name}" fits no category`);
    const feature = { ...place, id: `node/${FIRST_ID + index}`, category: kind.category };
    return { feature, kindLabel: kind.label, layer: layerOf(kind), cell: cellAt(place) };
  });
}
