import type { Bounds, LatLon, Position } from '@/lib/geo/point';

export const CATEGORIES = ['waterfall', 'trail', 'park', 'scenic', 'lake', 'beach', 'landmark'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Highlights are the rare kinds of every category; a category's own layer holds its other kinds. */
export type Layer = Category | 'highlights';

/** What it takes to see a place from the car. */
export const EFFORTS = ['roadside', 'walk', 'hike', 'long-hike', 'boat', 'permit'] as const;
export type Effort = (typeof EFFORTS)[number];

/** 3 is worth a trip, 2 a detour and 1 a stop. */
export const TIERS = [1, 2, 3] as const;
export type Tier = (typeof TIERS)[number];

export type Tags = Record<string, string>;

export interface Spot extends LatLon {
  label: string;
}

export interface Route {
  /** A polyline with six decimals. */
  geometry: string;
  distanceM: number;
  durationS: number;
  roads: string[];
  hasFerry: boolean;
  /** How far the road's ends lie from the points asked for. */
  startGapM: number;
  destinationGapM: number;
}

export interface SearchResult extends LatLon {
  id: string;
  name: string;
  /** In plain words: "City", "Waterfall". */
  kind: string;
  state: string | null;
  tags: Tags;
}

/** One mapped object. Several can make one place. */
export interface Feature extends LatLon {
  /** `node/123`, `way/45` or `relation/6`. */
  id: string;
  /** Empty for an unnamed waterfall or viewpoint. */
  name: string;
  category: Category;
  tags: Tags;
  bounds?: Bounds;
  /** The outline or path of a large feature, which is measured instead of `lat` and `lon`. */
  lines?: Position[][];
}

export interface AccessPoint extends LatLon {
  kind: 'trailhead' | 'entrance' | 'parking';
  name: string | null;
}

/** Grid cells (see `geo/grid`) to search. */
export interface Chunk {
  cells: readonly number[];
}

export interface PlaceService {
  /** Up to three routes, best first; one when it goes through `via`. */
  routes(start: LatLon, destination: LatLon, via?: LatLon): Promise<Route[]>;
  search(text: string, near?: LatLon): Promise<SearchResult[]>;
  placesAlong(chunk: Chunk, layers: readonly Layer[]): Promise<Feature[]>;
  nearby(lat: number, lon: number, radiusM: number): Promise<Feature[]>;
  /** Parks that enclose the point, each positioned at it. */
  parksAround(point: LatLon): Promise<Feature[]>;
  /** The best place to leave the car, or null when none is mapped. */
  accessTo(
    place: Pick<Feature, 'id' | 'name' | 'category' | 'lat' | 'lon' | 'bounds'>,
  ): Promise<AccessPoint | null>;
  reverseState(lat: number, lon: number): Promise<string | null>;
}

export interface Servers {
  osrmUrl: string;
  overpassUrl: string;
  nominatimUrl: string;
  contact: string;
}
