import { readFileSync, statSync } from 'node:fs';

import type { Route } from '@/lib/places/types';
import { checkFileSize, FileRefusal } from '@/lib/sharing/fileRefusal';
import { drivenLines, joinLines, routeThrough } from '@/lib/sharing/fileRoute';
import { readGeoFile } from '@/lib/sharing/geoFile';

/** The one route of a GPX, KML or GeoJSON file. */
export function readRouteFile(file: string): Route {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new Error(`${file}: no such file.`);
  try {
    checkFileSize(stats.size);
    return routeThrough(joinLines(drivenLines(readGeoFile(readFileSync(file)))));
  } catch (cause) {
    throw cause instanceof FileRefusal ? new Error(`${file}: ${cause.message}`, { cause }) : cause;
  }
}
