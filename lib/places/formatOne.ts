import type { PlaceSource } from './types';

/** The sample's places had ids far above any of OpenStreetMap's. */
const SAMPLE_ID = /^node\/9\d{11}$/;

/** Format 1 stored no source, but a place's id tells it. */
export function sourceOfId(id: string): PlaceSource {
  if (SAMPLE_ID.test(id)) return 'sample';
  return id.startsWith('town/') ? 'towns' : 'osm';
}
