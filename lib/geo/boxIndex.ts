import type { Bounds } from './point';

/** A box goes into the finest grid whose squares are no smaller than it, so into four squares at most. */
const SQUARES_PER_DEGREE = [128, 40, 12, 2, 1 / 4, 1 / 512];
const ROW_LENGTH = 1 << 16;

interface Entry<T> {
  box: Bounds;
  item: T;
}

interface Grid<T> {
  perDegree: number;
  entries: Entry<T>[];
  squares: Map<number, Entry<T>[]>;
}

/** Finds boxes by place. Unlike flatbush, it takes more boxes after the first search. */
export function createBoxIndex<T>() {
  const grids = SQUARES_PER_DEGREE.map((perDegree): Grid<T> => ({
    perDegree,
    entries: [],
    squares: new Map(),
  }));

  function forEachSquare(box: Bounds, perDegree: number, visit: (square: number) => void) {
    const firstColumn = Math.floor(box[0] * perDegree);
    for (let row = Math.floor(box[1] * perDegree); row <= box[3] * perDegree; row++) {
      for (let column = firstColumn; column <= box[2] * perDegree; column++) visit(row * ROW_LENGTH + column);
    }
  }

  return {
    add(box: Bounds, item: T) {
      const size = Math.max(box[2] - box[0], box[3] - box[1]);
      const { perDegree, entries, squares } =
        grids.find((grid) => size * grid.perDegree <= 1) ?? grids.at(-1)!;
      const entry = { box, item };
      entries.push(entry);
      forEachSquare(
        box,
        perDegree,
        (square) => squares.get(square)?.push(entry) ?? squares.set(square, [entry]),
      );
    },

    /** Visits each item whose box touches this one, some of them more than once. */
    forEachIn(box: Bounds, visit: (item: T) => void) {
      function check({ box: other, item }: Entry<T>) {
        if (other[0] <= box[2] && other[2] >= box[0] && other[1] <= box[3] && other[3] >= box[1]) visit(item);
      }
      grids.forEach(({ perDegree, entries, squares }) => {
        const squareCount = ((box[2] - box[0]) * perDegree + 1) * ((box[3] - box[1]) * perDegree + 1);
        if (entries.length <= squareCount) entries.forEach(check);
        else forEachSquare(box, perDegree, (square) => squares.get(square)?.forEach(check));
      });
    },
  };
}

export type BoxIndex<T> = ReturnType<typeof createBoxIndex<T>>;
