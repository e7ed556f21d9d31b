import { METRES_PER_MILE } from '@/lib/geo/point';

import { withCommas } from './text';

export type UnitSystem = 'imperial' | 'metric';

export const METRES_PER_FOOT = 0.3048;
const DISTANCE_UNITS = {
  imperial: { metres: METRES_PER_MILE, symbol: 'mi' },
  metric: { metres: 1000, symbol: 'km' },
};

/** "1.2 mi" */
export function formatDistance(metres: number, units: UnitSystem): string {
  const unit = DISTANCE_UNITS[units];
  return `${withCommas((metres / unit.metres).toFixed(1))} ${unit.symbol}`;
}

/** "231 mi". Under one unit it keeps a decimal, so that a short drive never reads "0 mi". */
export function formatWholeDistance(metres: number, units: UnitSystem): string {
  const unit = DISTANCE_UNITS[units];
  if (metres < unit.metres) return formatDistance(metres, units);
  return `${withCommas((metres / unit.metres).toFixed(0))} ${unit.symbol}`;
}

/** "5,280 ft", or a dash when there is no altitude. */
export function formatHeight(metres: number | null | undefined, units: UnitSystem): string {
  if (metres === null || metres === undefined) return '—';
  const [height, symbol] = units === 'imperial' ? [metres / METRES_PER_FOOT, 'ft'] : [metres, 'm'];
  return `${withCommas(Math.round(height))} ${symbol}`;
}

/** "15 mi" or "24 km" */
export function formatRange(rangeMiles: number, units: UnitSystem): string {
  return formatWholeDistance(rangeMiles * METRES_PER_MILE, units);
}
