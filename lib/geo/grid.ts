import { wrapLon, type Bounds, type LatLon } from './point';

/** A fixed grid of 0.05° cells. A cell is `row * COLUMNS + column`, counted from the south-west. */
export const CELLS_PER_DEGREE = 20;
export const COLUMNS = 360 * CELLS_PER_DEGREE;
export const ROWS = 180 * CELLS_PER_DEGREE;

export const rowOf = (cell: number) => Math.floor(cell / COLUMNS);
export const columnOf = (cell: number) => cell % COLUMNS;
export const cellOf = (row: number, column: number) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

export function cellAt({ lat, lon }: LatLon): number {
  const row = Math.min(ROWS - 1, Math.floor((lat + 90) * CELLS_PER_DEGREE));
  return cellOf(row, Math.floor((wrapLon(lon) + 180) * CELLS_PER_DEGREE));
}

export function cellBounds(cell: number): Bounds {
  const west = columnOf(cell) / CELLS_PER_DEGREE - 180;
  const south = rowOf(cell) / CELLS_PER_DEGREE - 90;
  return [west, south, west + 1 / CELLS_PER_DEGREE, south + 1 / CELLS_PER_DEGREE];
}

/** The unbroken runs of cells in each row, in rising order. */
export function runsOf(cells: readonly number[]): [first: number, last: number][] {
  const runs: [number, number][] = [];
  // A typed array sorts far faster than a plain one.
  for (const cell of new Int32Array(cells).sort()) {
    const run = runs[runs.length - 1];
    if (run && cell - run[1] <= (cell % COLUMNS === 0 ? 0 : 1)) run[1] = cell;
    else runs.push([cell, cell]);
  }
  return runs;
}
