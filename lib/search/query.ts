import { decode, expand } from 'pluscodes';

import { readCoordinates } from '@/lib/geo/coordinates';
import type { LatLon } from '@/lib/geo/point';

import { readMapLink } from './mapLinks';
import { wordsOf } from './spelling';

/** What typed or pasted text asks for. `serverText` is all that a search server may be sent. */
export type Query =
  | { kind: 'empty' }
  | { kind: 'invalid'; title: string; message: string }
  | { kind: 'point'; point: LatLon; name?: string; serverText?: string }
  | { kind: 'shortPlusCode'; code: string; words: string[] }
  | { kind: 'name'; words: string[]; zip?: string; isAddress: boolean; serverText: string };

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 200;
const MAX_LINK_LENGTH = 2000;
const MAX_LABEL_LENGTH = 60;

const PLUS_CODE =
  /^([2-9CFGHJMPQRVWX]{4}(?:[2-9CFGHJMPQRVWX]{2}){0,2})\+([2-9CFGHJMPQRVWX]{2,7})(?:[\s,]+(.*))?$/i;
const FULL_CODE_DIGITS = 8;
/** "55 N 100 W" is a point in Manitoba, and an address in half the towns of Utah. */
const GRID_ADDRESS = /^\d+ ?[NSEW][a-z]* \d+ ?[NSEW][a-z]*$/i;
const ZIP_AT_END = /(?:^|[\s,])(\d{5})(?:-\d{0,4})?[\s,.]*$/;
const COUNTRY_AT_END = /[\s,](?:u\.?s\.?a?|united states(?: of america)?)[\s.]*$/i;

const invalid = (title: string, message: string): Query => ({ kind: 'invalid', title, message });
const TOO_LONG = invalid('This is too long to search for', `Keep it under ${MAX_NAME_LENGTH} characters.`);

export function readPlusCode(code: string, near?: LatLon): LatLon | null {
  const full = near ? expand(code, { latitude: near.lat, longitude: near.lon }) : code;
  const area = full && decode(full);
  const isOnEarth = area && Math.abs(area.latitude) <= 90 && Math.abs(area.longitude) <= 180;
  return isOnEarth ? { lat: area.latitude, lon: area.longitude } : null;
}

function plusCodeQuery(area: string, detail: string, town: string): Query {
  if (area.length === FULL_CODE_DIGITS) {
    const point = readPlusCode(`${area}+${detail}`.toUpperCase());
    return point
      ? { kind: 'point', point }
      : invalid('Check the plus code', 'Its first letters name no place on Earth.');
  }
  const words = wordsOf(withoutSuffixes(town).name);
  if (words.length === 0)
    return invalid('This plus code needs its town', 'Add it after the code: HCFX+8X Moab.');
  // The library places a short code rightly only with two digits after the plus, which is within 14 m.
  return { kind: 'shortPlusCode', code: `${area}+${detail.slice(0, 2)}`.toUpperCase(), words };
}

function withoutSuffixes(text: string) {
  const atHome = text.replace(COUNTRY_AT_END, '');
  return { name: atHome.replace(ZIP_AT_END, ''), zip: ZIP_AT_END.exec(atHome)?.[1] };
}

function readPlainText(text: string): Query {
  if (text.length > MAX_NAME_LENGTH) return TOO_LONG;
  if (text.length < MIN_NAME_LENGTH) return { kind: 'empty' };
  const [, area, detail = '', town = ''] = PLUS_CODE.exec(text) ?? [];
  if (area) return plusCodeQuery(area, detail, town);
  const isGridAddress = GRID_ADDRESS.test(text);
  const coordinates = readCoordinates(text);
  if (coordinates.kind === 'point') return { ...coordinates, serverText: isGridAddress ? text : undefined };
  if (coordinates.kind === 'invalid' && !isGridAddress)
    return invalid('Check the coordinates', coordinates.message);
  const { name, zip } = withoutSuffixes(text);
  const isAddress = /^\d+[a-z]? .*\p{L}/iu.test(name);
  return { kind: 'name', words: wordsOf(name), zip, isAddress, serverText: text };
}

export function readQuery(typed: string): Query {
  if (typed.length > MAX_LINK_LENGTH) return TOO_LONG;
  const text = typed.replace(/\s+/g, ' ').trim();
  const link = readMapLink(text);
  if (!link) return readPlainText(text);
  const { coordinates, name } = link;
  const query = readPlainText(coordinates ?? name ?? '');
  if (query.kind === 'empty')
    return invalid('This link holds no position', 'Open it, then copy the coordinates or the full link.');
  return query.kind === 'point' && coordinates && name && name.length <= MAX_LABEL_LENGTH
    ? { ...query, name }
    : query;
}
