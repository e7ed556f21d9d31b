import { wrapLon, type LatLon } from '@/lib/geo/point';

/** Google Maps takes three waypoints in a phone's browser, and the destination makes four. */
const POINTS_PER_LEG = 4;

/** `toFixed` never uses the locale's comma, nor an exponent at these sizes. */
const pairOf = ({ lat, lon }: LatLon) => `${lat.toFixed(6)},${wrapLon(lon).toFixed(6)}`;

function appleLink(destination: LatLon, waypoints: readonly LatLon[]): string {
  if (waypoints.length === 0) return `https://maps.apple.com/?daddr=${pairOf(destination)}&dirflg=d`;
  const through = waypoints.map((point) => `&waypoint=${pairOf(point)}`).join('');
  return `https://maps.apple.com/directions?destination=${pairOf(destination)}${through}&mode=driving`;
}

function googleLink(destination: LatLon, waypoints: readonly LatLon[]): string {
  const through = waypoints.length === 0 ? '' : `&waypoints=${waypoints.map(pairOf).join('%7C')}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${pairOf(destination)}${through}&travelmode=driving`;
}

/** Links for driving from where the phone is through `points` in order, to be tried one after another. */
export function drivingLinks(platform: string, points: readonly LatLon[]): string[] {
  const destination = points.at(-1);
  if (!destination) return [];
  const waypoints = points.slice(0, -1);
  const anywhere = googleLink(destination, waypoints);
  if (platform === 'ios') return [appleLink(destination, waypoints), anywhere];
  if (platform === 'android' && waypoints.length === 0) {
    return [`google.navigation:q=${pairOf(destination)}&mode=d`, anywhere];
  }
  return [anywhere];
}

/** The stops not yet visited and then the destination, in legs short enough for a maps app. */
export function remainingLegs<Stop extends LatLon & { visited: boolean }, End extends LatLon>(
  stops: readonly Stop[],
  destination: End,
): (Stop | End)[][] {
  const points = [...stops.filter((stop) => !stop.visited), destination];
  return Array.from({ length: Math.ceil(points.length / POINTS_PER_LEG) }, (_, leg) =>
    points.slice(leg * POINTS_PER_LEG, (leg + 1) * POINTS_PER_LEG),
  );
}

/** A link that shows the point on a map on anyone's phone. */
export const shareLink = (point: LatLon) =>
  `https://www.google.com/maps/search/?api=1&query=${pairOf(point)}`;
