import { foldText } from '@/lib/format/text';
import { distanceM } from '@/lib/geo/point';
import { loadStateAtlas } from '@/lib/geo/states';

import { loadTowns } from '../towns';
import type { PlaceService, SearchResult } from '../types';
import { readSampleFeatures, type SampleFeature } from './features';
import { sampleRoutes } from './routes';

const MAX_PLACE_RESULTS = 10;

/** Answers from bundled, model-written and approximate data. It never uses the network. */
export function createSampleService(): PlaceService {
  let features: SampleFeature[] | undefined;
  const matching = (test: (entry: SampleFeature) => boolean) =>
    (features ??= readSampleFeatures()).filter(test);

  return {
    routes: async (start, destination, via) => sampleRoutes(start, destination, via),

    async search(text, near) {
      const query = foldText(text);
      if (query === '') return [];
      const [towns, atlas] = await Promise.all([loadTowns(), loadStateAtlas()]);
      const words = query.split(' ');
      const places = matching(({ feature }) => {
        const name = ` ${foldText(feature.name)}`;
        return words.every((word) => name.includes(` ${word}`));
      }).map(({ feature: { id, name, lat, lon, tags }, kindLabel }) => {
        return { id, name, lat, lon, tags, kind: kindLabel, state: atlas.stateAt({ lat, lon }) };
      });
      const nearestFirst = (results: SearchResult[]) =>
        near ? results.sort((a, b) => distanceM(near, a) - distanceM(near, b)) : results;
      const found = [...towns.suggest(text, near), ...nearestFirst(places).slice(0, MAX_PLACE_RESULTS)];
      return places.length > 0 ? nearestFirst(found) : found;
    },

    async placesAlong(chunk, layers) {
      const cells = new Set(chunk.cells);
      return matching(({ cell, layer }) => cells.has(cell) && layers.includes(layer)).map(
        ({ feature }) => feature,
      );
    },

    async nearby(lat, lon, radiusM) {
      return matching(({ feature }) => distanceM({ lat, lon }, feature) <= radiusM).map(
        ({ feature }) => feature,
      );
    },

    // Sample places are single points: no park has an outline, and no car park is mapped.
    parksAround: async () => [],
    accessTo: async () => null,

    reverseState: async (lat, lon) => (await loadStateAtlas()).stateAt({ lat, lon }),
  };
}
