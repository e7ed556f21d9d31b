import type { LatLon } from '@/lib/geo/point';

/**
 * - `askAgain`: not allowed now, but the system will show its prompt again (Android, after "Only this time"
 *   has run out or after one refusal)
 * - `denied`: only the system's settings can allow it
 * - `off`: location is switched off for the whole phone
 */
export type LocationPermission = 'granted' | 'undetermined' | 'askAgain' | 'denied' | 'off';

/** Why there is no position. */
export type Obstacle = 'denied' | 'off' | 'timeout';

export interface Reading {
  point: LatLon;
  accuracyM: number;
  ageMs: number;
  /** Degrees clockwise from north. Known only while moving. */
  heading?: number;
}

export type FixResult = ({ kind: 'fix' } & Reading) | { kind: Obstacle };

export interface Fix extends LatLon, Pick<Reading, 'accuracyM' | 'heading'> {
  takenAt: number;
}

export interface FixOptions {
  /** The permission has just been read, and is not asked for again. */
  isAllowed?: boolean;
}

export interface DeviceLocation {
  /** Never prompts. */
  permission(): Promise<LocationPermission>;
  /** Prompts where the system allows it. Falls back to the last known position, with its age. */
  currentFix(options?: FixOptions): Promise<FixResult>;
  /** Needs the permission. Answers with the way to stop. */
  watch(onReading: (reading: Reading) => void): Promise<() => void>;
  openSettings(): Promise<void>;
}
