import { extent } from 'd3-array';
import simplify from 'simplify-js';
import { RADIANS, wrapLon, type Position } from '@/lib/geo/point';

const TOLERANCE = 0.3;

/** An SVG path of the lines, north up, in true proportion and centred in the box. */
export function outlinePath(
  lines: readonly (readonly Position[])[],
  width: number,
  height: number,
  margin: number,
): string {
  const drawn = lines.filter((line) => line.length > 0);
  const origin = drawn[0]?.[0];
  if (!origin) return '';
  const squeeze = Math.cos(origin[1] * RADIANS);
  const flat = drawn.map((line) =>
    line.map(([lon, lat]) => ({ x: wrapLon(lon - origin[0]) * squeeze, y: origin[1] - lat })),
  );

  const [left = 0, right = 0] = extent(flat.flat(), ({ x }) => x);
  const [top = 0, bottom = 0] = extent(flat.flat(), ({ y }) => y);
  const fit = Math.min((width - 2 * margin) / (right - left), (height - 2 * margin) / (bottom - top));
  const scale = Number.isFinite(fit) ? fit : 1;
  const place = ({ x, y }: { x: number; y: number }) =>
    `${(width / 2 + (x - (left + right) / 2) * scale).toFixed(1)} ${(height / 2 + (y - (top + bottom) / 2) * scale).toFixed(1)}`;

  // The closing "h0" makes a line of one point show as a dot.
  return flat
    .map(
      (line) =>
        `M${simplify(line, TOLERANCE / scale)
          .map(place)
          .join('L')}h0`,
    )
    .join('');
}

/** The first and last point of each line in an `outlinePath`, as dots. */
export const endsOf = (path: string) => path.replace(/(L[^Lh]+)*L/g, 'h0M');
