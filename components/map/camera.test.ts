import { extent } from 'd3-array';
import fc from 'fast-check';

import type { Position } from '@/lib/geo/point';

import { fitCamera, type CameraView, type Frame } from './camera';
import { ringOutline } from './ring';
import { trayHeights } from './snapPoints';

const PHONE: Frame = { width: 390, height: 844, topInset: 47, bottomInset: 490, leftInset: 0 };

function onScreen([lon, lat]: Position, { center, zoom }: CameraView, frame: Frame) {
  const world = 512 * 2 ** zoom;
  const mercator = (degrees: number) =>
    Math.log(Math.tan(Math.PI / 4 + (degrees * Math.PI) / 360)) / (2 * Math.PI);
  return {
    x: frame.width / 2 + ((lon - center[0]) / 360) * world,
    y: frame.height / 2 - (mercator(lat) - mercator(center[1])) * world,
  };
}

test('every position lands between the status bar and the tray', () => {
  const position = fc.tuple(
    fc.double({ min: -160, max: -66, noNaN: true }),
    fc.double({ min: 19, max: 70, noNaN: true }),
  );
  fc.assert(
    fc.property(fc.array(position, { minLength: 1 }), (positions) => {
      const view = fitCamera(positions, PHONE, 14);
      return positions
        .map((each) => onScreen(each, view, PHONE))
        .every(
          ({ x, y }) =>
            x > 0 && x < PHONE.width && y > PHONE.topInset && y < PHONE.height - PHONE.bottomInset,
        );
    }),
    { seed: 1 },
  );
});

test('on a small phone, a drive from north to south rises between the buttons', () => {
  const frame = { width: 320, height: 568, topInset: 76, middleTopInset: 24, bottomInset: 360, leftInset: 0 };
  const ends: Position[] = [
    [-122.4, 37.8],
    [-118.2, 34],
  ];
  const [north, south] = ends.map((end) => onScreen(end, fitCamera(ends, frame, 14), frame));
  expect([north!.y, south!.y]).toEqual([expect.closeTo(46), expect.closeTo(162)]);
  expect(north!.x).toBeGreaterThan(100);
});

test.each<[Position[]]>([[[]], [[[-120, 44]]]])(
  'a short strip still gets a usable view of %j',
  (positions) => {
    const { center, zoom } = fitCamera(
      positions,
      { width: 320, height: 90, topInset: 47, bottomInset: 60, leftInset: 0 },
      14,
    );
    expect([...center, zoom].every(Number.isFinite)).toBe(true);
  },
);

test.each([
  ['above the tray', PHONE, [55, 346], 195],
  [
    'beside the panel',
    { width: 1280, height: 800, topInset: 64, bottomInset: 0, leftInset: 412 },
    [72, 792],
    846,
  ],
])('a ring fills the map %s', (_, frame, topAndBottom, middle) => {
  const ring = { centre: { lat: 61, lon: -150 }, radiusM: 8000 };
  const view = fitCamera(ring, frame, 9);
  const points = ringOutline(ring).map((position) => onScreen(position, view, frame));
  expect(extent(points, ({ y }) => Math.round(y))).toEqual(topAndBottom);
  expect(points[0]!.x).toBeCloseTo(middle);
});

test('a side panel wider than the map, as while a window widens, still gives a view', () => {
  const frame = { width: 390, height: 844, topInset: 56, bottomInset: 0, leftInset: 412 };
  const { center, zoom } = fitCamera([], frame, 14);
  expect([...center, zoom].map(Number.isFinite)).toEqual([true, true, true]);
});

test('a drive that rises between the buttons keeps clear of a second one in the corner', () => {
  const frame = { width: 375, height: 160, topInset: 56, middleTopInset: 16, bottomInset: 0, leftInset: 0 };
  const ends: Position[] = [
    [-115.1, 36.2],
    [-110, 37.9],
  ];
  const { x, y } = onScreen(ends[1]!, fitCamera(ends, { ...frame, cornerButtons: 2 }, 14), frame);
  const [buttonsLeft, buttonsBottom, pinAndAStepAside] = [375 - 108, 56, 13 + 26];
  expect(x + pinAndAStepAside < buttonsLeft || y - 13 > buttonsBottom).toBe(true);
});

test("Explore's ring is at least 120 points wide on the smallest phone", () => {
  const height = 568 - 74;
  const frame = { width: 320, height, topInset: 64, bottomInset: trayHeights(height, 0)[1], leftInset: 0 };
  const ring = { centre: { lat: 35.6, lon: -82.55 }, radiusM: 24_140 };
  const view = fitCamera(ring, frame, 14);
  const [left, right] = extent(ringOutline(ring), (position) => onScreen(position, view, frame).x);
  expect(right! - left!).toBeGreaterThan(120);
});
