import fc from 'fast-check';

import type { Position } from '@/lib/geo/point';

import { fitCamera, type CameraView, type Frame } from './camera';

const PHONE: Frame = { width: 390, height: 844, topInset: 47, bottomInset: 490 };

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
      const view = fitCamera(positions, PHONE);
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

test.each<[Position[]]>([[[]], [[[-120, 44]]]])(
  'a short strip still gets a usable view of %j',
  (positions) => {
    const { center, zoom } = fitCamera(positions, { width: 320, height: 90, topInset: 47, bottomInset: 60 });
    expect([...center, zoom].every(Number.isFinite)).toBe(true);
  },
);
