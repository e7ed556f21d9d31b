import { wellFormed } from '@/lib/format/text';
import { latLonText } from '@/lib/geo/coordinatesText';

import type { Target } from '@/lib/places/target';

export interface Phone {
  platform: string;
  osVersion?: string | number;
}

/** Google's documented limits. Apple publishes none, so it gets no more than Google's app. */
const WAYPOINTS_IN_APP = 9;
const WAYPOINTS_IN_BROWSER = 3;
/** With ten names this long, a link is still within Google's 2,048 characters. */
const LONGEST_NAME = 100;

// Google parts waypoints at a bar even when it is encoded.
const encoded = (text: string) =>
  encodeURIComponent(wellFormed(text.replaceAll('|', ' ').slice(0, LONGEST_NAME)));

const textOf = (target: Target) => (target.query ? encoded(target.query) : latLonText(target));

function appleLink(destination: Target, waypoints: readonly Target[]): string {
  if (waypoints.length === 0) return `https://maps.apple.com/?daddr=${textOf(destination)}&dirflg=d`;
  const through = waypoints.map((point) => `&waypoint=${textOf(point)}`).join('');
  return `https://maps.apple.com/directions?destination=${textOf(destination)}${through}&mode=driving`;
}

function googleLink(destination: Target, waypoints: readonly Target[]): string {
  const through = waypoints.length === 0 ? '' : `&waypoints=${waypoints.map(textOf).join('%7C')}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${textOf(destination)}${through}&travelmode=driving`;
}

/** Before iOS 18.4, Apple Maps accepts a link with waypoints but cannot read it. */
function appleReadsWaypoints({ platform, osVersion = 0 }: Phone): boolean {
  const [major = 0, minor = 0] = String(osVersion).split('.').map(Number);
  return platform === 'ios' && (major > 18 || (major === 18 && minor >= 4));
}

/** Where Google's link may open in a phone's browser, the lower limit holds. */
export const waypointLimit = (phone: Phone) =>
  phone.platform === 'android' || appleReadsWaypoints(phone) ? WAYPOINTS_IN_APP : WAYPOINTS_IN_BROWSER;

/** Links for driving from where the phone is through `points` in order, to be tried one after another. */
export function drivingLinks(phone: Phone, points: readonly Target[]): string[] {
  const destination = points.at(-1);
  if (!destination) return [];
  const waypoints = points.slice(0, -1);
  const anywhere = googleLink(destination, waypoints);
  if (appleReadsWaypoints(phone) || (phone.platform === 'ios' && waypoints.length === 0)) {
    return [appleLink(destination, waypoints), anywhere];
  }
  if (phone.platform === 'android' && waypoints.length === 0) {
    return [`google.navigation:q=${textOf(destination)}&mode=d`, anywhere];
  }
  return [anywhere];
}

/** A link that shows the point on a map on anyone's phone. */
export const shareLink = (target: Target) =>
  `https://www.google.com/maps/search/?api=1&query=${textOf(target)}`;

/** The maps app's own page for a place, with its photos and reviews. The position tells namesakes apart. */
export function listingLinks({ platform }: Phone, target: Target): string[] {
  const [text, position] = [textOf(target), latLonText(target)];
  if (platform === 'ios') return [`https://maps.apple.com/?q=${text}&sll=${position}`, shareLink(target)];
  return platform === 'android' ? [`geo:${position}?q=${text}`, shareLink(target)] : [shareLink(target)];
}

export const webSearchLink = (text: string) => `https://www.google.com/search?q=${encoded(text)}`;
