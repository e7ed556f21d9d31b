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

  function placeOf(row: string): GuidePlace {
    if (!places.has(row)) places.set(row, readGuideRow(row));
    return places.get(row)!;
  }

  return {
    within([west, south, east, north]) {
      const rows = loadRows();
      return rows
        .slice(byLatitude.left(rows, south), byLatitude.right(rows, north))
        .filter((row) => {
          const lon = longitudeOf(row);
          return lon >= west && lon <= east;
        })
        .map(placeOf);
    },
    all: () => loadRows().map(placeOf),
  };
}

// Required on first use, to keep the rows out of the app's launch.
export const bundledGuide = createGuide(() => require('./guide.json') as string[]);
