import type { Bounds, LatLon, Position } from '@/lib/geo/point';
import type { RoadRoute } from '@/lib/roads/types';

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

/** `user` is typed or imported. `sample` is release 1.1's approximate data, which only stored Quests hold. */
export const PLACE_SOURCES = ['guide', 'osm', 'guide+osm', 'towns', 'user', 'sample'] as const;
export type PlaceSource = (typeof PLACE_SOURCES)[number];

export const ROUTE_SOURCES = ['atlas', 'osm', 'file', 'sample'] as const;

export type Tags = Record<string, string>;

export interface Spot extends LatLon {
  label: string;
}

export interface Route extends RoadRoute {
  source: (typeof ROUTE_SOURCES)[number];
}

export interface AccessPoint extends LatLon {
  kind: 'trailhead' | 'entrance' | 'parking' | 'visitor-centre';
  name: string | null;
}

export interface GuideFacts {
  tier: Tier;
  effort: Effort;
  /** Why to go. */
  line?: string;
  /** A waterfall's height or a summit's elevation. */
  figureM?: number;
  driveTo?: AccessPoint;
  /** No public list confirms the position, so the maps app gets the name and state instead. */
  isApproximate?: boolean;
}

export interface Place extends LatLon {
  /** `guide/co-hanging-lake`, `node/123`, `way/45` and so on. */
  id: string;
  name: string;
  /** In plain words: "City", "Natural arch". */
  kind: string;
  /** Null for a town, an address or anything else that is no outing. */
  category: Category | null;
  source: PlaceSource;
  /** OpenStreetMap's facts. Only `places/` looks inside. */
  tags: Tags;
  guide?: GuideFacts;
  bounds?: Bounds;
}

export interface Fact {
  label: string;
  value: string;
  /** Always http or https. */
  url?: string;
}

export interface OutdoorPlace extends Place {
  category: Category;
}

export interface SearchResult extends Place {
  state: string | null;
  /** Its town, or else its county. */
  locality?: string;
  /** Set only outside the US. */
  country?: string;
}

/** One mapped object, whose name is empty for an unnamed waterfall or viewpoint. Several can make one place. */
export interface Feature extends OutdoorPlace {
  /** The outline or path of a large feature, which is measured instead of `lat` and `lon`. */
  lines?: Position[][];
}

/** Grid cells (see `geo/grid`) to search. */
export interface Chunk {
  cells: readonly number[];
}

/**
 * Calls reject with a `ServiceFailure`, of kind `noServer` when their server is not set, or with an
 * `AbortError` once their signal is aborted.
 */
export interface PlaceService {
  /** Through the start, any vias and the destination. Up to three routes, best first. */
  routes(points: readonly LatLon[], signal?: AbortSignal): Promise<Route[]>;
  search(text: string, near?: LatLon, signal?: AbortSignal): Promise<SearchResult[]>;
  placesAlong(chunk: Chunk, layers: readonly Layer[], signal?: AbortSignal): Promise<Feature[]>;
  /** All features of the grid cells that the circle touches, so some lie beyond it. */
  nearby(lat: number, lon: number, radiusM: number, signal?: AbortSignal): Promise<Feature[]>;
  /** Parks that enclose the point, each at its own middle. */
  parksAround(point: LatLon, signal?: AbortSignal): Promise<Feature[]>;
  /** The best place to leave the car, or null when none is mapped. */
  accessTo(
    place: Pick<OutdoorPlace, 'id' | 'name' | 'category' | 'lat' | 'lon' | 'bounds'>,
    signal?: AbortSignal,
  ): Promise<AccessPoint | null>;
  reverseState(lat: number, lon: number, signal?: AbortSignal): Promise<string | null>;
}

export type ServerName = 'osrm' | 'overpass' | 'nominatim';

/** Any of the three may be set alone. */
export interface Servers {
  osrmUrl?: string;
  overpassUrl?: string;
  nominatimUrl?: string;
  contact: string;
}
