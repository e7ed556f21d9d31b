import { boundsOf } from '@/lib/geo/bounds';
import { distanceM, toLatLon, toPosition, type LatLon, type Position } from '@/lib/geo/point';
import { MEMBERS_TAG } from '@/lib/places/osm/queries';
import type { Tags } from '@/lib/places/types';

/** A mapped object with its whole geometry, in the form that Overpass prints. */
export type OsmElement = { id: number; tags: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; geometry: LatLon[] }
  | { type: 'relation'; members: { geometry: LatLon[] }[] }
);

type Way = Extract<OsmElement, { type: 'way' }>;
type Printed = { type: string; id: number } & Record<string, unknown>;
type Test = (element: OsmElement) => boolean;

/** Long edges are sampled this finely, so that a line is found in an area that holds none of its vertices. */
const SAMPLE_M = 100;
/** Member ways are numbered from here, clear of the ids that tests choose. */
const FIRST_MEMBER_ID = 1e12;

const WORLD = [-90, -180, 90, 180];

function linesOf(element: OsmElement): LatLon[][] {
  if (element.type === 'node') return [[element]];
  return element.type === 'way' ? [element.geometry] : element.members.map(({ geometry }) => geometry);
}

const edgesOf = (line: LatLon[]) => line.map((to, index) => [line[index - 1] ?? to, to] as const);
export const lengthOf = (line: LatLon[]) =>
  edgesOf(line).reduce((sum, [from, to]) => sum + distanceM(from, to), 0);

function samplesOf(element: OsmElement): LatLon[] {
  if (element.type === 'node') return [element];
  return linesOf(element)
    .flatMap(edgesOf)
    .flatMap(([from, to]) => {
      const steps = Math.ceil(distanceM(from, to) / SAMPLE_M) || 1;
      return Array.from({ length: steps }, (_, step) => ({
        lat: to.lat + ((from.lat - to.lat) * step) / steps,
        lon: to.lon + ((from.lon - to.lon) * step) / steps,
      }));
    });
}

export function isInside({ lat, lon }: LatLon, ring: Position[]): boolean {
  let inside = false;
  ring.forEach(([x, y], index) => {
    const [lastX, lastY] = ring[(index || ring.length) - 1] ?? [x, y];
    if (y > lat !== lastY > lat && lon < x + ((lat - y) * (lastX - x)) / (lastY - y)) inside = !inside;
  });
  return inside;
}

const encloses = (element: OsmElement, point: LatLon) =>
  isInside(point, linesOf(element).flat().map(toPosition));
const numbersIn = (text: string) => (text.match(/-?[\d.]+/g) ?? []).map(Number);

function tagTest(statement: string): Test {
  const [, key = '', value] = /\["([^"]+)"="([^"]+)"\]/.exec(statement) ?? [];
  if (key) return ({ tags }) => tags[key] === value;
  const [, keys, values] = /\[~?"([^"]+)"~"([^"]+)"\]/.exec(statement) ?? [];
  if (!keys || !values) throw new Error(`No tag filter in ${statement}`);
  const [keyPattern, valuePattern] = [new RegExp(keys), new RegExp(values)];
  return ({ tags }) => Object.entries(tags).some(([k, v]) => keyPattern.test(k) && valuePattern.test(v));
}

function condition(statement: string): Test {
  if (!statement.includes('(if:')) return () => true;
  const excuses = [...statement.matchAll(/t\["([^"]+)"\]=="([^"]+)"/g)];
  const bans = [...statement.matchAll(/t\["([^"]+)"\]!="([^"]+)"/g)];
  return ({ tags }) => {
    const holds = ([, key = '', value]: string[]) => tags[key] === value;
    return ('name' in tags || excuses.some(holds)) && !bans.some(holds);
  };
}

function areaIn(statement: string) {
  const [, poly = ''] = /\(poly:"([^"]+)"\)/.exec(statement) ?? [];
  const ring = [...poly.matchAll(/(\S+) (\S+)/g)].map(([, lat, lon]): Position => [Number(lon), Number(lat)]);
  const [west, south, east, north] = boundsOf(ring);
  const isInBox = ({ lat, lon }: LatLon) => lat >= south && lat <= north && lon >= west && lon <= east;
  const touches: Test = (element) =>
    samplesOf(element).some((point) => isInBox(point) && isInside(point, ring));
  return { isInBox, touches };
}

function selector(statement: string): Test {
  const [type = ''] = /^\w+/.exec(statement) ?? [];
  const types = { nwr: ['node', 'way', 'relation'], nw: ['node', 'way'], wr: ['way', 'relation'] }[type] ?? [
    type,
  ];
  const { isInBox, touches } = areaIn(statement);
  const tests = [tagTest(statement), condition(statement), touches];
  return (element) =>
    (element.type !== 'node' || isInBox(element)) &&
    types.includes(element.type) &&
    tests.every((test) => test(element));
}

function boundsFor(points: LatLon[]) {
  const [minlon, minlat, maxlon, maxlat] = boundsOf(points.map(toPosition));
  return { minlat, minlon, maxlat, maxlon };
}

function withBounds(element: OsmElement): Printed {
  const { type, id, tags } = element;
  return type === 'node' ? element : { type, id, tags, bounds: boundsFor(linesOf(element).flat()) };
}

function withCenter(element: OsmElement): Printed {
  const { type, id, tags } = element;
  const { minlat, minlon, maxlat, maxlon } = boundsFor(linesOf(element).flat());
  return type === 'node'
    ? element
    : { type, id, tags, center: { lat: (minlat + maxlat) / 2, lon: (minlon + maxlon) / 2 } };
}

/** Keeps the edges that reach into the box, as Overpass keeps one point past each side. */
function clipped({ id, geometry }: Way, [south = 0, west = 0, north = 0, east = 0]: number[]): Printed {
  const reachesIn = (from: LatLon, to = from) => {
    const { minlat, minlon, maxlat, maxlon } = boundsFor([from, to]);
    return maxlat >= south && minlat <= north && maxlon >= west && minlon <= east;
  };
  const line = geometry.map((point, index) =>
    reachesIn(point, geometry[index - 1]) || reachesIn(point, geometry[index + 1]) ? point : null,
  );
  return { type: 'way', id, bounds: boundsFor(line.filter((point) => point !== null)), geometry: line };
}

function numbersAt(query: string, pattern: RegExp): number[] {
  const match = pattern.exec(query)?.[1];
  if (!match) throw new Error(`The query lacks ${pattern.source}`);
  return numbersIn(match);
}

function answerPlaces(query: string, elements: readonly OsmElement[]): Printed[] {
  const selectors = query
    .split('\n')
    .filter((line) => /^\w+\[/.test(line))
    .map(selector);
  const memberAreas = (query.match(/nw\(r\.groups\)[^;]+/g) ?? []).map(areaIn);
  const [longM = 0] = numbersAt(query, /length\(\)>(\d+)/);
  const closedAreas = (query.match(/\bwr\[[^;]+/g) ?? []).map(selector);
  const maxBytes = Number(/"bytes"\]\)>(\d+)/.exec(query)?.[1] ?? Infinity);
  const box = numbersAt(query, /geom\(([^)]+)\)/);
  let memberId = FIRST_MEMBER_ID;

  function print(element: OsmElement, isWhole: boolean): Printed[] {
    const { type, id, tags } = element;
    const clip = isWhole ? WORLD : box;
    if (type === 'way' && (isWhole || lengthOf(element.geometry) > longM))
      return [{ ...clipped(element, clip), tags }];
    if (type !== 'relation') return [withBounds(element)];
    const ways = element.members.map(({ geometry }): Way => ({
      type: 'way',
      id: memberId++,
      tags: {},
      geometry,
    }));
    return [
      { type, id, tags: { ...tags, [MEMBERS_TAG]: ways.map((way) => `way/${way.id}`).join(';') } },
      ...ways
        .filter((way) => isWhole || memberAreas.some(({ touches }) => touches(way)))
        .map((way) => clipped(way, clip)),
    ];
  }
  const matching = (tests: Test[]) => elements.filter((element) => tests.some((test) => test(element)));
  const found = matching(selectors).flatMap((element) => print(element, false));
  const bytes = JSON.stringify(found).length;
  if (bytes > maxBytes) return [{ type: 'count', id: 1, tags: { bytes: String(bytes) } }];
  return [...found, ...matching(closedAreas).flatMap((area) => print(area, true))];
}

function answerEnclosing(query: string, elements: readonly OsmElement[]): Printed[] {
  const [lat = 0, lon = 0] = numbersAt(query, /is_in\(([^)]+)\)/);
  const fits = tagTest(query);
  return elements
    .filter((element) => element.type !== 'node' && fits(element) && encloses(element, { lat, lon }))
    .map(withBounds);
}

function answerAccess(query: string, elements: readonly OsmElement[]): Printed[] {
  const [walkM = 0, lat = 0, lon = 0] = numbersAt(query, /around:([^)]+)\)/);
  const place = elements.find(({ type, id }) => query.includes(`${type}(${id})->.place`));
  const [shoreM = 0] = place ? numbersAt(query, /around\.edge:(\d+)/) : [];
  const edge = place ? samplesOf(place) : [];
  const lots = (test: (point: LatLon) => boolean) =>
    elements
      .filter(({ tags }) => tags.amenity === 'parking' || tags.highway === 'trailhead')
      .filter((lot) => samplesOf(lot).some(test))
      .map(withCenter);
  const [, roadKinds, roadsideM] = /"highway"~"([^"]+)".*around:(\d+)/.exec(query) ?? [];
  const isRoadBeside: Test = (way) =>
    new RegExp(roadKinds!).test(way.tags.highway ?? '') &&
    samplesOf(way).some((point) => distanceM(point, { lat, lon }) <= Number(roadsideM));
  return [
    ...(place && query.includes('map_to_area') ? lots((point) => encloses(place, point)) : []),
    { type: 'count', id: 0, tags: {} },
    ...lots(
      (point) => distanceM(point, { lat, lon }) <= walkM || edge.some((on) => distanceM(on, point) <= shoreM),
    ),
    ...elements.filter(
      (node) => node.type === 'node' && node.tags.entrance && edge.some((on) => distanceM(on, node) < 1),
    ),
    ...(roadKinds ? elements.filter(isRoadBeside) : []).map(({ type, id, tags }) => ({ type, id, tags })),
  ];
}

/** Answers the three shapes of query that the app sends, and throws on any other. */
export function answerOverpass(query: string, elements: readonly OsmElement[]): Printed[] {
  if (query.includes('(poly:')) return answerPlaces(query, elements);
  return query.includes('is_in(') ? answerEnclosing(query, elements) : answerAccess(query, elements);
}

export const osmNode = (id: number, lat: number, lon: number, tags: Tags): OsmElement => ({
  type: 'node',
  id,
  lat,
  lon,
  tags,
});
export const osmWay = (id: number, path: Position[], tags: Tags): OsmElement => ({
  type: 'way',
  id,
  geometry: path.map(toLatLon),
  tags,
});
