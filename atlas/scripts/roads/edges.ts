import type { Position } from '@/lib/geo/point';
import { Flag } from '@/lib/roads/graph';

import { endsOf, keyOf } from './junctions';
import { isFreeway, type Road, type RoadLine } from './source';
import { drivingSeconds } from './speeds';
import { lengthOf, linesByJunction } from './tidy';

export interface Edge {
  /** Keys of its two nodes. A freeway's own level at a junction has the negative of the junction's key. */
  ends: number[];
  path: Position[];
  name: string;
  flags: number;
  metres: number;
  seconds: number;
}

const RAMP_S = 30;
/** The source does not tell a bridge from an interchange. Where a bridge is likely, this is the way round by streets. */
const NO_RAMP_S = 300;
/** At each pier: half of the usual wait, boarding and landing. */
const PIER_S = 900;
const BORDER_S = 900;
const IN_TOWN = 0.25;

function flagsOf(road: Road, builtUp: number): number {
  return (
    (road.kind === 'ferry' ? Flag.ferry : 0) |
    (road.kind === 'unpaved' ? Flag.unpaved : 0) |
    (road.isToll ? Flag.toll : 0) |
    (road.isInCanada ? Flag.canada : 0) |
    (road.isDivided ? Flag.divided : 0) |
    (isFreeway(road) ? Flag.freeway : 0) |
    (road.kph ? Flag.sketched : 0) |
    (builtUp > IN_TOWN ? Flag.town : 0)
  );
}

/** Unnumbered roads, parkways among them, mostly pass over a freeway, and toll roads have few exits. */
function isLikelyBridge(freeways: Road[], others: Road[]): boolean {
  if (others.length < 2) return false;
  const isToll = freeways.every((road) => road.isToll);
  return others.every((road) => !road.name || (isToll && road.kind === 'minor'));
}

/** Times the lines, and lifts each freeway above the roads that it meets, with a ramp between them. */
export function toEdges(lines: RoadLine[], builtUpAlong: (path: Position[]) => number): Edge[] {
  const edges = lines.map((line) => {
    const { road, path } = line;
    const [metres, builtUp] = [lengthOf(path), builtUpAlong(path)];
    const seconds = drivingSeconds(road, path, metres, builtUp);
    return {
      ...line,
      ends: endsOf(line).map(keyOf),
      name: road.name,
      flags: flagsOf(road, builtUp),
      metres,
      seconds,
    };
  });
  const ramps: Edge[] = [];
  for (const [key, met] of linesByJunction(edges)) {
    const ferries = met.filter(({ road }) => road.kind === 'ferry');
    if (ferries.length < met.length) for (const ferry of ferries) ferry.seconds += PIER_S;

    const canadian = met.filter(({ road }) => road.isInCanada);
    for (const edge of canadian.length < met.length ? canadian : []) {
      edge.seconds += BORDER_S;
      edge.flags |= Flag.border;
    }

    const freeways = met.filter(({ road }) => isFreeway(road));
    const others = met.map(({ road }) => road).filter((road) => !isFreeway(road));
    if (freeways.length < 2 || others.length === 0) continue;
    for (const edge of freeways) edge.ends = edge.ends.map((end) => (end === key ? -key : end));
    const at = endsOf(met[0]!).find((end) => keyOf(end) === key)!;
    const seconds = isLikelyBridge(
      freeways.map(({ road }) => road),
      others,
    )
      ? NO_RAMP_S
      : RAMP_S;
    ramps.push({ ends: [key, -key], path: [at, at], name: '', flags: Flag.ramp, metres: 0, seconds });
  }
  return [...edges, ...ramps];
}
