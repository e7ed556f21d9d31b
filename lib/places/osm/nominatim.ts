import { z } from 'zod';

import { joinWithCommas, wellFormed } from '@/lib/format/text';
import { wrapLon, type LatLon } from '@/lib/geo/point';
import { spokenStateName } from '@/lib/geo/stateNames';
import type { PlaceService, SearchResult, Tags } from '@/lib/places/types';

import { kindOf, taggedKind } from './kinds';
import type { RateLimitedClient } from './rateLimitedClient';
import { readJson, type Reply } from './replies';
import { plainWords } from './tagFacts';
import { usefulTags } from './tags';

const COMMON_PARAMS = { format: 'jsonv2', addressdetails: 1, 'accept-language': 'en' };
const LOCALITY_PARTS = ['city', 'town', 'village', 'hamlet', 'municipality', 'county'];
/** What tells two namesakes in one town apart. */
const STREET_PARTS = ['road', 'neighbourhood', 'suburb', 'postcode'];
const STATE_ZOOM = 5;
const NEAR_DEGREES = 1;
/** The public server takes such a search for abuse. */
const IP_ADDRESS = /^\d{1,3}(\.\d{1,3}){3}$/;

const words = z.record(z.string(), z.string());
const degrees = (limit: number) =>
  z.string().regex(/^-?\d/).transform(Number).pipe(z.number().min(-limit).max(limit));

const hitSchema = z.object({
  osm_type: z.string().optional(),
  osm_id: z.number().optional(),
  lat: degrees(90),
  lon: degrees(180),
  name: z.string().nullish(),
  display_name: z.string(),
  category: z.string(),
  type: z.string(),
  addresstype: z.string().optional(),
  address: words.optional(),
  extratags: words.nullish(),
});
type Hit = z.infer<typeof hitSchema>;

const reverseSchema = z.union([z.object({ address: words }), z.object({ error: z.string() })]);

const stateIn = (address: Tags = {}) =>
  spokenStateName(address.state || address.province || address.territory || '') || null;

function plainKind({ category, type, addresstype }: Hit): string {
  const isVague = type === 'administrative' || type === 'yes' || category === 'highway';
  return plainWords(isVague ? (addresstype ?? category) : type);
}

function nameOf({ name, address, type, display_name }: Hit): string {
  if (name) return name;
  const lead = display_name.replace(/,.*/, '');
  if (address?.road && lead === address.house_number) return `${lead} ${address.road}`;
  return (type === 'postcode' && address?.postcode) || lead;
}

/** The tags that the hit was mapped with, as far as Nominatim tells. */
function tagsOf({ category, type, extratags, address }: Hit): Tags {
  const tags: Tags = { ...extratags, [category]: type };
  // `water=lake` becomes the category, and the `natural=water` beside it is dropped.
  if (category === 'water') tags.natural ??= 'water';
  if (address?.military && taggedKind(tags)) tags.landuse ??= 'military';
  return tags;
}

const idOf = ({ osm_type, osm_id, lat, lon }: Hit) =>
  osm_type && osm_id ? `${osm_type}/${osm_id}` : `point/${lat},${lon}`;

const localityOf = (hit: Hit) =>
  LOCALITY_PARTS.map((part) => hit.address?.[part]).find((locality) => locality && locality !== nameOf(hit));

function toResult(hit: Hit, all: Hit[]): SearchResult {
  const { lat, lon, address = {} } = hit;
  const [name, tags, town] = [nameOf(hit), tagsOf(hit), localityOf(hit)];
  const hasTwin = all.some((other) => other !== hit && nameOf(other) === name && localityOf(other) === town);
  const street = hasTwin && STREET_PARTS.map((part) => address[part]).find((part) => part && part !== name);
  return {
    id: idOf(hit),
    name,
    kind: taggedKind(tags, name)?.label ?? plainKind(hit),
    category: kindOf({ ...tags, name })?.category ?? null,
    source: 'osm',
    state: stateIn(address),
    locality: joinWithCommas(street, town) || undefined,
    country: address.country_code === 'us' ? undefined : address.country,
    lat,
    lon,
    tags: usefulTags(tags),
  };
}

function readSearch(reply: Reply): SearchResult[] {
  const hits = readJson(reply, z.array(hitSchema));
  const distinct = hits.filter(
    (hit, index) => hits.findIndex((other) => idOf(other) === idOf(hit)) === index,
  );
  return distinct.map((hit) => toResult(hit, distinct));
}

function readState(reply: Reply): string | null {
  const answer = readJson(reply, reverseSchema);
  return 'address' in answer ? stateIn(answer.address) : null;
}

/** Whole degrees: enough to rank by, kind to the cache, and no giveaway of where the user stands. */
function viewboxAround(point: LatLon): string {
  const lon = Math.round(wrapLon(point.lon));
  const lat = Math.round(point.lat);
  const southWest = [Math.max(-180, lon - NEAR_DEGREES), Math.max(-90, lat - NEAR_DEGREES)];
  return [...southWest, Math.min(180, lon + NEAR_DEGREES), Math.min(90, lat + NEAR_DEGREES)].join(',');
}

export function createNominatim(client: RateLimitedClient): Pick<PlaceService, 'search' | 'reverseState'> {
  return {
    async search(text, near, signal) {
      const q = wellFormed(text).trim().replace(/\s+/g, ' ');
      if (!q || IP_ADDRESS.test(q)) return [];
      const viewbox = near && viewboxAround(near);
      const params = { ...COMMON_PARAMS, q, viewbox, extratags: 1 };
      const cacheKey = `search ${viewbox} ${q.toLowerCase()}`;
      return client({ path: '/search', params, isUrgent: true, cacheKey, signal }, readSearch);
    },

    reverseState(lat, lon, signal) {
      const params = {
        ...COMMON_PARAMS,
        lat: lat.toFixed(5),
        lon: wrapLon(lon).toFixed(5),
        zoom: STATE_ZOOM,
      };
      const cacheKey = `state ${params.lat},${params.lon}`;
      return client({ path: '/reverse', params, cacheKey, signal }, readState);
    },
  };
}
