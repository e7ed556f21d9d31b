import { columnOf, rowOf } from './grid';

/** Up to `count` equal and compact parts of the ground, each cut made across the longer side. */
export function splitCells(cells: readonly number[], count: number): number[][] {
  const parts = Math.min(count, cells.length);
  if (parts <= 1) return [[...cells]];
  const spread = (axis: (cell: number) => number) => new Set(cells.map(axis)).size;
  const axis = spread(rowOf) > spread(columnOf) ? rowOf : columnOf;
  const sorted = [...cells].sort((a, b) => axis(a) - axis(b) || a - b);
  const before = Math.floor(parts / 2);
  const cut = Math.round((sorted.length * before) / parts);
  return [...splitCells(sorted.slice(0, cut), before), ...splitCells(sorted.slice(cut), parts - before)];
}
