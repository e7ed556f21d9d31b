import { METRES_PER_MILE } from '@/lib/geo/point';

import { withCommas } from './text';

export type UnitSystem = 'imperial' | 'metric';

export const METRES_PER_FOOT = 0.3048;
export const DISTANCE_UNITS = {
  imperial: { metres: METRES_PER_MILE, symbol: 'mi' },
  metric: { metres: 1000, symbol: 'km' },
};
export const HEIGHT_UNITS = {
  imperial: { metres: METRES_PER_FOOT, symbol: 'ft' },
  metric: { metres: 1, symbol: 'm' },
};

/** "1.2 mi" */
export function formatDistance(metres: number, units: UnitSystem, decimals = 1): string {
  const unit = DISTANCE_UNITS[units];
  return `${withCommas((metres / unit.metres).toFixed(decimals))} ${unit.symbol}`;
}

/** "231 mi". Under one unit it keeps a decimal, so that a short drive never reads "0 mi". */
export function formatWholeDistance(metres: number, units: UnitSystem): string {
  return formatDistance(metres, units, metres < DISTANCE_UNITS[units].metres ? 1 : 0);
}

/** "5,280 ft", or a dash when there is no altitude. */
export function formatHeight(metres: number | null | undefined, units: UnitSystem): string {
  if (metres === null || metres === undefined) return '—';
  const unit = HEIGHT_UNITS[units];
  return `${withCommas(Math.round(metres / unit.metres))} ${unit.symbol}`;
}

/** "15 mi" or "24 km" */
export function formatRange(rangeMiles: number, units: UnitSystem): string {
  return formatWholeDistance(rangeMiles * METRES_PER_MILE, units);
}
