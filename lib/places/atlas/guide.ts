import { bisector } from 'd3-array';

import type { Bounds } from '@/lib/geo/point';

import { readGuideRow, type GuidePlace } from './guideRow';

export interface Guide {
  within(bounds: Bounds): GuidePlace[];
  all(): GuidePlace[];
}

const byLatitude = bisector((row: string) => parseFloat(row));
const longitudeOf = (row: string) => parseFloat(row.slice(row.indexOf('|') + 1));

/** The rows run from south to north. Each is read when first asked for, and gives the same object from then on. */
export function createGuide(loadRows: () => readonly string[]): Guide {
  const places = new Map<string, GuidePlace>();
  /** By row. A drive to the east or west passes over the same rows again and again. */
  let longitudes: (number | undefined)[] | undefined;

  function placeOf(row: string): GuidePlace {
    if (!places.has(row)) places.set(row, readGuideRow(row));
    return places.get(row)!;
  }

  return {
    within([west, south, east, north]) {
      const rows = loadRows();
      longitudes ??= new Array(rows.length);
      const found: GuidePlace[] = [];
      for (let at = byLatitude.left(rows, south), end = byLatitude.right(rows, north); at < end; at++) {
        const lon = (longitudes[at] ??= longitudeOf(rows[at]!));
        if (lon >= west && lon <= east) found.push(placeOf(rows[at]!));
      }
      return found;
    },
    all: () => loadRows().map(placeOf),
  };
}

// Required on first use, to keep the rows out of the app's launch.
export const bundledGuide = createGuide(() => require('./guide.json') as string[]);
