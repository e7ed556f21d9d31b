// Model-written corrections to Natural Earth's roads.
import type { LatLon } from '@/lib/geo/point';

/** Ferries that end at these points carry no cars. */
export const NO_CARS: LatLon[] = [
  { lat: 33.67, lon: -118.26 }, // Santa Catalina Island
  { lat: 37.98, lon: -75.86 }, // Smith and Tangier Islands
  { lat: 48.14, lon: -88.48 }, // Isle Royale, from Michigan
  { lat: 47.91, lon: -89.55 }, // Isle Royale, from Minnesota
  { lat: 45.02, lon: -85.76 }, // The Manitou Islands
  { lat: 45.12, lon: -85.98 },
  { lat: 48.31, lon: -123.23 }, // Seattle to Victoria
  { lat: 48.3, lon: -120.65 }, // Stehekin
];

interface Link {
  name: string;
  kind: 'ferry' | 'minor' | 'secondary' | 'primary' | 'interstate';
  points: [lat: number, lon: number][];
}

const ferry = (...points: Link['points']): Link => ({ name: '', kind: 'ferry', points });

export const MISSING_LINKS: Link[] = [
  ferry([41.523, -70.67], [41.49, -70.6], [41.455, -70.6]), // Martha's Vineyard
  ferry([41.649, -70.279], [41.3, -70.1], [41.286, -70.096]), // Nantucket
];
