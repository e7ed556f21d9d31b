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
  // The map stays blank, nothing is fetched for it, and the rest of the screen works.
  if (!hasWebGl()) return null;
  return (
    <Suspense>
      <BrowserMap {...props} />
    </Suspense>
  );
}

let isWebGlThere: boolean | undefined;

function hasWebGl(): boolean {
  if (isWebGlThere !== undefined) return isWebGlThere;
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return (isWebGlThere = context !== null);
}
