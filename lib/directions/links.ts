import { latLonText } from '@/lib/geo/coordinatesText';
import type { LatLon } from '@/lib/geo/point';

/** Google Maps takes three waypoints in a phone's browser, and the destination makes four. */
const POINTS_PER_LEG = 4;

function appleLink(destination: LatLon, waypoints: readonly LatLon[]): string {
  if (waypoints.length === 0) return `https://maps.apple.com/?daddr=${latLonText(destination)}&dirflg=d`;
  const through = waypoints.map((point) => `&waypoint=${latLonText(point)}`).join('');
  return `https://maps.apple.com/directions?destination=${latLonText(destination)}${through}&mode=driving`;
}

function googleLink(destination: LatLon, waypoints: readonly LatLon[]): string {
  const through = waypoints.length === 0 ? '' : `&waypoints=${waypoints.map(latLonText).join('%7C')}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${latLonText(destination)}${through}&travelmode=driving`;
}

/** Before iOS 18.4, Apple Maps accepts a link with waypoints but cannot read it. */
function appleReadsWaypoints(osVersion: string | number = 0): boolean {
  const [major = 0, minor = 0] = String(osVersion).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Links for driving from where the phone is through `points` in order, to be tried one after another. */
export function drivingLinks(
  platform: string,
  points: readonly LatLon[],
  osVersion?: string | number,
): string[] {
  const destination = points.at(-1);
  if (!destination) return [];
  const waypoints = points.slice(0, -1);
  const anywhere = googleLink(destination, waypoints);
  if (platform === 'ios' && (waypoints.length === 0 || appleReadsWaypoints(osVersion))) {
    return [appleLink(destination, waypoints), anywhere];
  }
  if (platform === 'android' && waypoints.length === 0) {
    return [`google.navigation:q=${latLonText(destination)}&mode=d`, anywhere];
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
  `https://www.google.com/maps/search/?api=1&query=${latLonText(point)}`;
