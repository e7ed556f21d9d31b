import { useEffect, useMemo, useState } from 'react';

import type { Scheme } from '@/lib/theme';

import { mapStyle, type MapFiles } from './style/mapStyle';

let prepared: Promise<MapFiles | null> | undefined;

/** Once a launch, at the first map. After a failure, the next map tries again. */
function loadFiles(prepare: () => Promise<MapFiles>) {
  return (prepared ??= prepare().catch(() => {
    prepared = undefined;
    return null;
  }));
}

/** Undefined until the bundled files are ready. */
export function useMapStyle(prepare: () => Promise<MapFiles>, scheme: Scheme, tileUrl: string | undefined) {
  const [files, setFiles] = useState<MapFiles | null>();
  useEffect(() => {
    void loadFiles(prepare).then(setFiles);
  }, [prepare]);
  return useMemo(
    () => (files === undefined ? undefined : mapStyle(scheme, files, tileUrl)),
    [scheme, files, tileUrl],
  );
}
