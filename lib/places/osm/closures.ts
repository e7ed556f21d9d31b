import type { Tags } from '@/lib/places/types';

/** Why the public cannot go to a place. */
export type Closure = 'military' | 'private' | 'customers' | 'closed' | 'gone' | 'unofficial';

export const CLOSED_MILITARY_GROUND = ['danger_area', 'range', 'training_area'];

const OPEN = /^(yes|designated|permissive|permit)$/;
const BY_ACCESS = new Map<string | undefined, Closure>([
  ['private', 'private'],
  ['no', 'closed'],
  ['customers', 'customers'],
  ['members', 'private'],
  ['military', 'military'],
]);
const PULLED_DOWN = ['demolished', 'destroyed', 'razed', 'removed', 'was'].map((was) => `${was}:man_made`);
/** "(historical)" is how the US list of names marks what no longer exists. */
const GONE_BY_NAME = /\((abandoned|historical|former|demolished|drained|disused|removed)\b/i;
const CLOSED_BY_NAME = /\((closed|proposed|planned|no access)\)/i;
/** `off` and `closed` with no days before them, and perhaps a comment after. */
const NEVER_OPEN = /^(24\/7 )?(closed|off)( ".*")?$/i;

/** The tags that are read here. */
export const CLOSURE_TAGS = [
  ...['access', 'foot', 'landuse', 'military', 'opening_hours', 'disused', 'abandoned'],
  ...['informal', 'trail_visibility', 'man_made', ...PULLED_DOWN],
];

export const isPulledDown = (tags: Tags) => !tags.man_made && PULLED_DOWN.some((key) => key in tags);

export const isMarkedOpen = ({ foot, access = '' }: Tags) => OPEN.test(foot ?? access);

export const isClosedToCars = ({ access }: Tags) => BY_ACCESS.has(access);

export const isMilitaryGround = (tags: Tags) =>
  (tags.landuse === 'military' || CLOSED_MILITARY_GROUND.includes(tags.military ?? '')) &&
  !isMarkedOpen(tags);

export function closureOf(tags: Tags): Closure | null {
  const { name = '', foot = '', access } = tags;
  if (isMilitaryGround(tags)) return 'military';
  const barred = BY_ACCESS.get(foot) ?? (OPEN.test(foot) ? null : BY_ACCESS.get(access));
  if (barred) return barred;
  if (/\(private\)/i.test(name)) return 'private';
  if (NEVER_OPEN.test(tags.opening_hours ?? '') || CLOSED_BY_NAME.test(name)) return 'closed';
  if (tags.disused === 'yes' || tags.abandoned === 'yes' || GONE_BY_NAME.test(name)) return 'gone';
  // A summit outlasts its tower.
  const isLookout = !tags.natural && (tags['tower:type'] || tags.tourism === 'viewpoint');
  if (isLookout && isPulledDown(tags)) return 'gone';
  const isFaint = tags.trail_visibility === 'no' || tags.trail_visibility === 'horrible';
  return tags.informal === 'yes' || isFaint || /\(un(maintained|official)/i.test(name) ? 'unofficial' : null;
}
