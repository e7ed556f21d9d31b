import { withCommas } from '@/lib/format/text';
import { DISTANCE_UNITS, HEIGHT_UNITS, type UnitSystem } from '@/lib/format/units';

const MAX_WIDTH = 64;

/** The longest round distance that fits the bar, and its width in points. */
export function scaleFor(metresPerPoint: number, units: UnitSystem) {
  const [large, small] = [DISTANCE_UNITS[units], HEIGHT_UNITS[units]];
  const unit = MAX_WIDTH * metresPerPoint >= large.metres ? large : small;
  const most = (MAX_WIDTH * metresPerPoint) / unit.metres;
  const power = 10 ** Math.floor(Math.log10(most));
  const count = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  const metres = count * unit.metres;
  return { label: `${withCommas(count)} ${unit.symbol}`, metres, width: metres / metresPerPoint };
}
