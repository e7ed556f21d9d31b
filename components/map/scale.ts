import { withCommas } from '@/lib/format/text';
import { METRES_PER_FOOT, type UnitSystem } from '@/lib/format/units';
import { METRES_PER_MILE } from '@/lib/geo/point';

const MAX_WIDTH = 64;

const UNITS = {
  imperial: {
    large: { metres: METRES_PER_MILE, symbol: 'mi' },
    small: { metres: METRES_PER_FOOT, symbol: 'ft' },
  },
  metric: { large: { metres: 1000, symbol: 'km' }, small: { metres: 1, symbol: 'm' } },
};

/** The longest round distance that fits the bar, and its width in points. */
export function scaleFor(metresPerPoint: number, units: UnitSystem) {
  const { large, small } = UNITS[units];
  const unit = MAX_WIDTH * metresPerPoint >= large.metres ? large : small;
  const most = (MAX_WIDTH * metresPerPoint) / unit.metres;
  const power = 10 ** Math.floor(Math.log10(most));
  const count = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  const metres = count * unit.metres;
  return { label: `${withCommas(count)} ${unit.symbol}`, metres, width: metres / metresPerPoint };
}
