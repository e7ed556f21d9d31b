import { boundsAround, boundsOf } from '@/lib/geo/bounds';
import { latLonText } from '@/lib/geo/coordinatesText';
import type { Bounds, LatLon, Position } from '@/lib/geo/point';
import { ServiceFailure } from '@/lib/places/failure';
import type { Layer } from '@/lib/places/types';

import { CLOSED_MILITARY_GROUND } from './closures';
import { ELEMENT_TYPES, KINDS, layerOf, type Kind } from './kinds';
import { NOT_LAKES } from './outings';
import { outlinesOf } from './outlines';

/** Under the client's 15 s. The less a query declares, the sooner a loaded server admits it. */
const HEADER = '[out:json][timeout:14][maxsize:268435456];';
/** Above this, Overpass runs regex tests through its worldwide indexes. */
const LOCAL_PLAN_SQUARE_DEGREES = 1;
const LONG_WAY_M = 1000;
const CLIP_MARGIN_DEGREES = 0.02;
/** Under the 2,000 m at which `around` turns slow. */
const WALK_M = 1500;
const SHORE_M = 300;
const ROADSIDE_M = 100;
const ROADS = ['primary', 'secondary', 'tertiary', 'unclassified', 'residential'];
const ACCESS_REACH_M = 12_000;

/** Overpass answers a body over 1 MB as a bad query, and those count toward a ban. */
const MAX_FORM_BYTES = 1_000_000;
/** `JSON.parse` cannot yield, so a larger reply would hold up a tap. */
export const MAX_PLACES_BYTES = 2_000_000;
/** The size of a reply, from the bytes that Overpass prints for an element, a tag, a vertex and a member. */
const REPLY_BYTES = [
  '150*(found.count(nwr)+parts.count(nwr))',
  '34*found.sum(count_tags())',
  '46*(long.sum(count_members())+parts.sum(count_members()))',
  '15*groups.sum(count_members())',
].join('+');

/** A tag that the server adds to each relation: its members, as `way/1;node/2`. */
export const MEMBERS_TAG = '@members';

const distinct = (items: string[]) => [...new Set(items)];
const oneOf = (items: string[]) => `"^(${distinct(items).join('|')})$"`;
const anyOf = (kinds: Kind[]) =>
  `[~${oneOf(kinds.map(({ key }) => key))}~${oneOf(kinds.map(({ value }) => value))}]`;
const tagTests = (kinds: Kind[], operator: string) =>
  distinct(kinds.map(({ key, value }) => `t["${key}"]${operator}"${value}"`));

const poly = (outline: Position[]) =>
  `(poly:"${outline.map(([lon, lat]) => `${lat.toFixed(2)} ${lon.toFixed(2)}`).join(' ')}")`;

function box([west, south, east, north]: Bounds, margin = 0): string {
  const southWest = [Math.max(-90, south - margin), Math.max(-180, west - margin)];
  const northEast = [Math.min(90, north + margin), Math.min(180, east + margin)];
  return `(${[...southWest, ...northEast].map((degrees) => degrees.toFixed(4)).join(',')})`;
}

/** Exact tags are cheap over any area as long as they are rare. */
function exactSelectors(kinds: Kind[], area: string): string[] {
  return distinct(
    kinds.map(({ key, value, types, mayBeUnnamed }) => {
      const type = types.includes('relation') ? 'nwr' : 'nw';
      return `${type}["${key}"="${value}"]${area}${mayBeUnnamed ? '' : '(if:is_tag("name"))'};`;
    }),
  );
}

/** One statement for each element type. Keys and values cross-multiply, so the phone drops the extra matches. */
function regexSelectors(kinds: Kind[], area: string): string[] {
  const askedSeparately = KINDS.filter((kind) => kind.isHighlight && !kinds.includes(kind));
  return ELEMENT_TYPES.flatMap((type) => {
    const wanted = kinds.filter(({ types }) => types.includes(type));
    if (wanted.length === 0) return [];
    const named = [
      'is_tag("name")',
      ...tagTests(
        wanted.filter((kind) => kind.mayBeUnnamed),
        '==',
      ),
    ].join('||');
    const unwanted = [
      ...tagTests(askedSeparately, '!='),
      ...NOT_LAKES.map((water) => `t["water"]!="${water}"`),
    ];
    return `${type}${anyOf(wanted)}${area}(if:(${named})&&${unwanted.join('&&')});`;
  });
}

const printMembers = (relations: string) =>
  `${relations} convert relation ::id=id(),::=::,"${MEMBERS_TAG}"=per_member(mtype()+"/"+ref());out;`;

/** Whole outlines, which the phone needs to tell what lies inside. Overpass could tell only if it built areas. */
function militaryOutlines(areas: string[]): string {
  const selectors = ['["landuse"="military"]', `["military"~${oneOf(CLOSED_MILITARY_GROUND)}]`];
  const all = areas.flatMap((area) => selectors.map((selector) => `wr${selector}${area};`)).join('');
  const members = `${printMembers('relation.closed;')}way(r.closed);out ids geom qt;`;
  return `(${all})->.closed;${members}way.closed;out tags geom qt;`;
}

/**
 * Null when there is nothing to ask. Small shapes come with their bounds and long ways with their line.
 * A relation only lists its members, and those that touch the ground are sent once, without tags.
 * If several cells hold too much, the reply is just one `count` element, whose `bytes` tag says how much.
 */
export function placesQuery(cells: readonly number[], layers: readonly Layer[]): string | null {
  const kinds = KINDS.filter((kind) => layers.includes(layerOf(kind)));
  if (kinds.length === 0 || cells.length === 0) return null;

  const onlyHighlights = kinds.every((kind) => kind.isHighlight);
  const outlines = outlinesOf(cells, onlyHighlights ? Infinity : LOCAL_PLAN_SQUARE_DEGREES);
  const selectors = onlyHighlights ? exactSelectors : regexSelectors;
  const areas = outlines.map(poly);
  const clip = box(boundsOf(outlines.flat()), CLIP_MARGIN_DEGREES);
  const print = [
    '((node.found;way.found;);-way.long;);out tags bb qt;',
    `.long out tags geom${clip} qt;`,
    printMembers('.groups'),
    `.parts out ids geom${clip} qt;`,
    militaryOutlines(areas),
  ].join('\n');
  return [
    HEADER,
    '(',
    ...areas.flatMap((area) => selectors(kinds, area)),
    ')->.found;',
    `way.found(if:length()>${LONG_WAY_M})->.long;`,
    'relation.found->.groups;',
    `((${areas.map((area) => `nw(r.groups)${area};`).join('')});-way.long;)->.parts;`,
    `make count bytes=${REPLY_BYTES};`,
    cells.length > 1 ? `if(u(t["bytes"])>${MAX_PLACES_BYTES}){out;}else{${print}}` : print,
  ].join('\n');
}

export function enclosingParksQuery(point: LatLon): string {
  const parks = anyOf(KINDS.filter(({ category }) => category === 'park'));
  return `${HEADER}\nis_in(${latLonText(point)})->.areas;\n(way(pivot.areas)${parks};relation(pivot.areas)${parks};);out tags bb qt;`;
}

/**
 * Lists what lies inside a park, then a count as a divider, then what lies nearby.
 * Last come a shape's entrances, or one road beside a point.
 */
export function accessQuery(place: LatLon & { id: string }, isPark: boolean): string {
  const [, type, id] = /^(way|relation)\/(\d+)$/.exec(place.id) ?? [];
  const reach = box(boundsAround(place, ACCESS_REACH_M));
  const lots = (area: string) => `nwr["amenity"="parking"]${area};nw["highway"="trailhead"]${area};`;
  const inside = `.place map_to_area->.grounds;(${lots(`(area.grounds)${reach}`)});out tags center qt;`;
  // Only the nearby part of the edge: `around` compares each lot with every segment that it is given.
  const outline = `${type}(${id})->.place;(way.place;way(r.place)${reach};)->.edge;`;
  const alongEdge = type ? lots(`(around.edge:${SHORE_M})${reach}`) : '';
  const entrances = `node(w.edge)["entrance"~"^(main|yes)$"]${reach};out qt;`;
  const road = `way["highway"~${oneOf(ROADS)}]["access"!~"^(private|no)$"](around:${ROADSIDE_M},${latLonText(place)});out tags 1;`;
  return [
    HEADER,
    type ? outline : '',
    type && isPark ? inside : '',
    'out count;',
    `(${lots(`(around:${WALK_M},${latLonText(place)})`)}${alongEdge});out tags center qt;`,
    type ? entrances : road,
  ].join('\n');
}

export function requestFor(query: string) {
  const form = `data=${encodeURIComponent(query).replace(/%20/g, '+')}`;
  if (form.length > MAX_FORM_BYTES) throw new ServiceFailure('tooHeavy', 'The request is too large');
  return { path: '/interpreter', form };
}
