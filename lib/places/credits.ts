import type { Place, Route } from './types';

type Source = Place['source'] | Route['source'];

export interface Credited {
  source: Source;
}

const ATLAS = 'Built-in atlas';
const OSM = '© OpenStreetMap contributors';

const CREDITS: Record<Source, string[]> = {
  atlas: [ATLAS],
  guide: [ATLAS],
  towns: [ATLAS],
  'guide+osm': [ATLAS, OSM],
  osm: [OSM],
  sample: ['Approximate sample data'],
  user: [],
  file: [],
};

/** The credits owed for these places and routes, whatever servers are set now. */
export function creditsFor(shown: readonly Credited[]): string[] {
  const sources = new Set(shown.map(({ source }) => source));
  const owed = (Object.keys(CREDITS) as Source[]).filter((source) => sources.has(source));
  return [...new Set(owed.flatMap((source) => CREDITS[source]))];
}
