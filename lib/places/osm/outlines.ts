import { CELLS_PER_DEGREE, columnOf, COLUMNS, rowOf, runsOf } from '@/lib/geo/grid';
import type { Position } from '@/lib/geo/point';

/** Neighbouring cells of one lane (a row or a column); `to` is one past the last. */
interface Run {
  lane: number;
  from: number;
  to: number;
}

/** Runs of consecutive lanes, each touching the one before. Such a stack cannot hold a hole. */
interface Stack {
  runs: Run[];
  last: Run;
  from: number;
  to: number;
}

type Corner = [lane: number, step: number];

/** Each cell is `lane * COLUMNS + step`. */
const lanesOf = (cells: readonly number[]): Run[] =>
  runsOf(cells).map(([first, last]) => ({
    lane: rowOf(first),
    from: columnOf(first),
    to: columnOf(last) + 1,
  }));

function stacksOf(runs: Run[], maxBoxCells: number): Stack[] {
  const stacks: Stack[] = [];
  for (const run of runs) {
    const stack = stacks.find(({ runs: stacked, last, from, to }) => {
      const touches = last.lane === run.lane - 1 && last.from < run.to && run.from < last.to;
      return (
        touches && (stacked.length + 1) * (Math.max(to, run.to) - Math.min(from, run.from)) < maxBoxCells
      );
    });
    if (!stack) {
      stacks.push({ runs: [run], last: run, from: run.from, to: run.to });
      continue;
    }
    stack.runs.push(run);
    stack.last = run;
    stack.from = Math.min(stack.from, run.from);
    stack.to = Math.max(stack.to, run.to);
  }
  return stacks;
}

function staircase(runs: Run[], side: 'from' | 'to'): Corner[] {
  return runs.flatMap((run, index) => {
    const corners: Corner[] = [];
    if (runs[index - 1]?.[side] !== run[side]) corners.push([run.lane, run[side]]);
    if (runs[index + 1]?.[side] !== run[side]) corners.push([run.lane + 1, run[side]]);
    return corners;
  });
}

function ringsOf(cells: readonly number[], maxBoxCells: number): Corner[][] {
  return stacksOf(lanesOf(cells), maxBoxCells).map(({ runs }) => [
    ...staircase(runs, 'from'),
    ...staircase(runs, 'to').reverse(),
  ]);
}

const position = (row: number, column: number): Position => [
  column / CELLS_PER_DEGREE - 180,
  row / CELLS_PER_DEGREE - 90,
];

/**
 * Few hole-free outlines that cover exactly these cells, each with bounds under `maxSquareDegrees`.
 * None crosses the antimeridian.
 */
export function outlinesOf(cells: readonly number[], maxSquareDegrees = Infinity): Position[][] {
  const maxBoxCells = maxSquareDegrees * CELLS_PER_DEGREE ** 2;
  const byRow = ringsOf(cells, maxBoxCells);
  const byColumn = ringsOf(
    cells.map((cell) => columnOf(cell) * COLUMNS + rowOf(cell)),
    maxBoxCells,
  );
  return byRow.length <= byColumn.length
    ? byRow.map((ring) => ring.map(([row, column]) => position(row, column)))
    : byColumn.map((ring) => ring.map(([column, row]) => position(row, column)));
}
