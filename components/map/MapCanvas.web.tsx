import { lazy, Suspense } from 'react';

import type { MapCanvasProps } from './canvas';

// The renderer is a megabyte that the first screen does not need. If it cannot be fetched, the map stays blank.
const BrowserMap = lazy<(props: MapCanvasProps) => React.ReactNode>(() =>
  import('./BrowserMap').then(
    (module) => ({ default: module.BrowserMap }),
    () => ({ default: () => null }),
  ),
);

export function MapCanvas(props: MapCanvasProps) {
  return (
    <Suspense>
      <BrowserMap {...props} />
    </Suspense>
  );
}
