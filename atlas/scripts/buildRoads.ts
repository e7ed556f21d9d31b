// Compiles Natural Earth's highways and the road lists into the app's road graph.
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { toPosition } from '@/lib/geo/point';
import { openGraph, packGraph } from '@/lib/roads/graph';
import { ROADS_FILE } from '@/scripts/cli/roadsFile';

import { readLayer } from './naturalEarth';
import { createBuiltUpMeasure } from './roads/builtUp';
import { toEdges } from './roads/edges';
import { joinAtJunctions, splitNear } from './roads/junctions';
import { secondsWithTimed, toLabelSections, traceLists } from './roads/labels';
import { measureLandmarks } from './roads/landmarks';
import { digestOf, LIST_SNAP_M, readRoadLists } from './roads/lists';
import { toNetworkSections } from './roads/sections';
import { toRoadLines } from './roads/source';
import { tidy } from './roads/tidy';
import { toWaterSections } from './roads/water';

async function build(folder: string | undefined) {
  if (!folder) throw new Error('Usage: npm run atlas:roads -- FOLDER_OF_NATURAL_EARTH_ZIPS');
  const layer = (name: string) => readLayer(folder, `ne_10m_${name}`);
  const lists = readRoadLists();
  const listEnds = [...lists.scenic, ...lists.seasonal, ...lists.timed].flatMap(({ points }) => [
    points[0]!,
    points.at(-1)!,
  ]);

  const joined = tidy(joinAtJunctions(toRoadLines(await layer('roads_north_america'), lists.added)));
  const lines = splitNear(joined, listEnds.map(toPosition), LIST_SNAP_M);
  const { names, ...network } = toNetworkSections(
    toEdges(lines, createBuiltUpMeasure(await layer('urban_areas'))),
  );
  const water = toWaterSections(
    {
      rivers: await layer('rivers_lake_centerlines'),
      lakes: await layer('lakes'),
      ocean: await layer('ocean'),
    },
    network.edgeBoxes,
  );

  const ground = { ...network, ...water, listsDigest: digestOf(lists) };

  // The app's own router traces the lists and measures the landmarks, on a graph that lacks both.
  const unlisted = toLabelSections(names, { scenic: [], seasonal: [] });
  const graph = openGraph(packGraph({ ...ground, ...unlisted, landmarks: new Uint16Array() }));
  const labels = toLabelSections(names, await traceLists(graph, lists));
  const seconds = await secondsWithTimed(graph, lists.timed);
  const landmarks = await measureLandmarks({ ...graph, seconds });
  const file = new Uint8Array(packGraph({ ...ground, ...labels, seconds, landmarks }));

  await writeFile(ROADS_FILE, file);
  const megabytes = ({ length }: Uint8Array) => `${(length / 1e6).toFixed(1)} MB`;
  console.log(`${graph.nodeCount} nodes and ${graph.edgeCount} edges`);
  console.log(`${ROADS_FILE}: ${megabytes(file)}, ${megabytes(gzipSync(file))} compressed`);
}

build(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
