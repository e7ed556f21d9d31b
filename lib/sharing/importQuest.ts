import { greatestIndex } from 'd3-array';
import simplify from 'simplify-js';

import { targetOf } from '@/lib/places/target';
import { countOf, shorten } from '@/lib/format/text';
import { latLonText } from '@/lib/geo/coordinatesText';
import { distanceM, farthestFrom, toPosition, type LatLon } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';
import { loadStateAtlas, type StateAtlas } from '@/lib/geo/states';
import type { Spot } from '@/lib/places/types';
import type { PlannedStop, PlanSource } from '@/lib/planner/plan';
import { isLoop } from '@/lib/planner/trip';
import { CURRENT_LOCATION } from '@/lib/position/currentLocation';
import { defaultName } from '@/lib/quest/name';
import { MAX_QUEST_NAME, MAX_STOP_NOTE, MAX_STOPS } from '@/lib/quest/types';
import { MAX_VIAS } from '@/lib/roads/types';
import { landmarkTown } from '@/lib/search/nearbyTowns';

import { readStopData, readTripData } from './appData';
import { FileRefusal } from './fileRefusal';
import { drivenLines, joinLines, routeThrough } from './fileRoute';
import { readGeoFile, type FilePoint, type FileShape } from './geoFile';

const MAX_LABEL = 120;
/** A waypoint this near an end of the line names that end, and is no stop. */
const AT_END_M = 250;
/** Route points further apart than this are places to drive between, not the road's own bends. */
const SPARSE_M = 1500;
/** Keeps the stored route well inside one record. */
const MAX_ROUTE_POINTS = 50_000;
/** A track that differs by more than this from what was exported has been edited since. */
const SAME_LENGTH_M = 10;

const tidy = (text: string, length: number) => shorten(text.replace(/\s+/g, ' ').trim(), length);

function thinned(points: FilePoint[]): FilePoint[] {
  let kept = points.map((point) => ({ ...point, x: point.lon, y: point.lat }));
  for (let degrees = 0.00005; kept.length > MAX_ROUTE_POINTS; degrees *= 2)
    kept = simplify(kept, degrees) as typeof kept;
  return kept;
}

/** The positions of the ends, and of as many points between them as a route takes: those that bend it most. */
function turningPoints(points: readonly LatLon[]): number[] {
  const kept = [0, points.length - 1];
  while (kept.length < Math.min(points.length, MAX_VIAS + 2)) {
    const line = createRouteLine(kept.map((at) => toPosition(points[at]!)));
    const offsets = points.map((point, at) => (kept.includes(at) ? -1 : line.locate(point).offM));
    kept.push(greatestIndex(offsets)!);
    kept.sort((a, b) => a - b);
  }
  return kept;
}

function spotAt(states: StateAtlas, { lat, lon }: LatLon, name = ''): Spot {
  // It was the sender's position, not the reader's.
  const given = name === CURRENT_LOCATION ? '' : tidy(name, MAX_LABEL);
  const label = given || landmarkTown({ lat, lon, state: states.stateAt({ lat, lon }) })?.name;
  return { lat, lon, label: label ?? latLonText({ lat, lon }) };
}

const UNMOVED_M = 5;

function toStops(states: StateAtlas, waypoints: readonly FileShape[]): PlannedStop[] {
  if (waypoints.length > MAX_STOPS)
    throw new FileRefusal(
      `The file has ${countOf(waypoints.length, 'stop')}, and a Quest holds up to ${MAX_STOPS}.`,
    );
  const ids = new Set<string>();
  return waypoints.map(({ points, name, note, appData }, position) => {
    const { lat, lon } = points[0]!;
    const own = readStopData(appData);
    const plain = {
      id: `point/${lat},${lon}`,
      kind: 'Waypoint',
      category: null,
      source: 'user',
      tags: {},
    } as const;
    const label = tidy(name, MAX_LABEL) || `Stop ${position + 1}`;
    const place = { ...plain, state: states.stateAt({ lat, lon }), ...own?.place, name: label, lat, lon };
    const id = ids.has(place.id) ? `${plain.id}/${position}` : place.id;
    ids.add(id);
    const { pin, access, declinedAccess } = own ?? {};
    const written = pin && { place: { ...place, id, ...pin }, access, declinedAccess };
    // A waypoint that another app has moved is a place where it now stands.
    const isUnmoved = written && distanceM(targetOf(written), { lat, lon }) <= UNMOVED_M;
    return {
      ...(isUnmoved ? written : { place: { ...place, id }, access: own && null }),
      stayS: own?.stayS,
      note: shorten(note.trim(), MAX_STOP_NOTE) || undefined,
    };
  });
}

/** What a GPX, KML or GeoJSON file gives the planner. It stores nothing, and rejects with a `FileRefusal`. */
export async function importQuest(bytes: Uint8Array): Promise<PlanSource> {
  const file = readGeoFile(bytes);
  const lines = drivenLines(file);
  const points = thinned(joinLines(lines));
  const route = routeThrough(points);
  const states = await loadStateAtlas();
  const [lineName, ...otherNames] = new Set(lines.map((line) => line.name));
  const name = tidy((otherNames.length === 0 && lineName) || file.title, MAX_QUEST_NAME) || null;

  const own = readTripData(lines[0]?.appData);
  if (own && Math.abs(own.lengthM - route.distanceM) <= SAME_LENGTH_M) {
    const { lengthM: _checked, routeFacts, ...trip } = own;
    const relabel = (spot: Spot) => spotAt(states, spot, spot.label);
    return {
      ...trip,
      start: relabel(trip.start),
      vias: trip.vias.map(relabel),
      destination: relabel(trip.destination),
      name: name === defaultName(trip) ? null : name,
      route: { ...route, ...routeFacts },
      stops: toStops(states, file.waypoints),
    };
  }

  const pointNames = lines.length === 1 && lines[0]?.isRoutePoints ? file.routePointNames : [];
  const waypoints = new Set(file.waypoints);
  function endAt(at: number): Spot {
    const marker = [...waypoints].find(
      (each) => !each.note && distanceM(each.points[0]!, points[at]!) <= AT_END_M,
    );
    if (marker) waypoints.delete(marker);
    return spotAt(states, points[at]!, marker?.name || pointNames[at]);
  }
  const trip = { start: endAt(0), destination: endAt(points.length - 1), name };
  const stops = toStops(states, [...waypoints]);

  if (lines[0]?.isRoutePoints && route.distanceM / (points.length - 1) > SPARSE_M) {
    const between = turningPoints(points).slice(1, -1);
    return { ...trip, stops, vias: between.map((at) => spotAt(states, points[at]!, pointNames[at])) };
  }
  // The planner knows a round trip by its far end.
  const farEnd = isLoop(trip) && farthestFrom(trip.start, points);
  return { ...trip, stops, route, vias: farEnd ? [spotAt(states, farEnd)] : [] };
}
