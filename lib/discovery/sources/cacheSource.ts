import { toLatLon } from '@/lib/geo/point';

import { highlightCells, layersFor } from '../chunks';
import type { PlaceRepository } from '../placeRepository';
import type { Source } from './types';

export const createCacheSource = (repository: PlaceRepository): Source => ({
  async gather({ line, scope, signal, covered, give }) {
    if (!repository.server()) return;
    const area = { cells: await highlightCells(line, scope.rangeMiles), layers: layersFor(scope) };
    const parks = await repository.cachedParksAround(toLatLon(line.path[0]!), signal);
    await give([...(await repository.cached(area, covered, signal)), ...parks]);
  },
});
