import { formatMinutes } from './time';
import { DISTANCE_UNITS, formatDistance, formatWholeDistance, type UnitSystem } from './units';

type Stretch = readonly [fromM: number, toM: number];

const MARKERS = {
  imperial: { one: 'mile', many: 'Miles' },
  metric: { one: 'km', many: 'Kilometers' },
};

/** "1.2 mi off route" */
export const formatOffRoute = (metres: number, units: UnitSystem) =>
  `${formatDistance(metres, units)} off route`;

/** The mile that a place lies in, so a place in the last third never reads as before it. */
export function markerAt(alongM: number, routeDistanceM: number, units: UnitSystem): number {
  const { metres } = DISTANCE_UNITS[units];
  return Math.min(Math.ceil(alongM / metres), Math.round(routeDistanceM / metres));
}

/** "mile 174" */
export const formatMarker = (alongM: number, routeDistanceM: number, units: UnitSystem) =>
  `${MARKERS[units].one} ${markerAt(alongM, routeDistanceM, units)}`;

/** "31–62" */
const formatSpan = (stretch: Stretch, units: UnitSystem) =>
  stretch.map((metres) => Math.round(metres / DISTANCE_UNITS[units].metres)).join('–');

/** "Miles 31–62, 93–124" */
export const formatStretches = (stretches: readonly Stretch[], units: UnitSystem) =>
  `${MARKERS[units].many} ${stretches.map((stretch) => formatSpan(stretch, units)).join(', ')}`;

/** A detour that rounds to no minutes. */
export const isOnTheWay = ({ durationS }: { durationS: number }) => durationS < 30;

/** "+24 min, 14 mi of driving" */
export function formatDetour(detour: { distanceM: number; durationS: number }, units: UnitSystem): string {
  if (isOnTheWay(detour)) return 'On the way';
  return `+${formatMinutes(detour.durationS)}, ${formatWholeDistance(detour.distanceM, units)} of driving`;
}
