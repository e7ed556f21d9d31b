import PQueue from 'p-queue';

import { yieldIfDue } from '@/lib/time/slices';

import type { RouteLine } from '../geo/routeLine';
import { describeLine } from './describe';
import { findDetours } from './detours';
import { findDriveTimes } from './driveTimes';
import { openGraph, type Graph } from './graph';
import { buildLegTable, findLegs } from './legs';
import { findRoutes } from './routes';
import { findShapingPoints } from './shaping';
import { findSideRoads, type SideRoads } from './sideRoads';
import type { RoadOptions, Roads } from './types';

/** Routing on the bundled highways. `read` gives roads.bin, and is called on first use and after a failure. */
export function createRoads(read: () => Promise<ArrayBuffer>): Roads {
  let loading: Promise<Graph> | null = null;
  /** Detours and legs are asked again and again for the one route that is open. */
  let latest: { month: number; sideRoads: SideRoads } | null = null;
  /** They are also asked for together, and the second then finds what the first worked out. */
  const turns = new PQueue({ concurrency: 1 });

  async function load({ signal }: Pick<RoadOptions, 'signal'>): Promise<Graph> {
    loading ??= read()
      .then(openGraph)
      .catch((error: unknown) => {
        loading = null;
        throw error;
      });
    const graph = await loading;
    await yieldIfDue(signal);
    return graph;
  }

  async function around(line: RouteLine, options: RoadOptions): Promise<SideRoads> {
    const graph = await load(options);
    return turns.add(async () => {
      if (latest?.sideRoads.line !== line || latest.month !== options.month) {
        latest = { month: options.month, sideRoads: await findSideRoads(graph, line, options) };
      }
      return { ...latest.sideRoads, signal: options.signal };
    });
  }

  return {
    prepare: () => void Promise.allSettled([loading ?? load({})]),
    routes: async (points, options) => findRoutes(await load(options), points, options),
    describe: async (geometry, options) => describeLine(await load(options), geometry, options),
    detours: async (line, points, options) => findDetours(await around(line, options), points),
    driveTimes: async (from, points, options) => findDriveTimes(await load(options), from, points, options),
    legs: async (line, routeDurationS, stops, options) =>
      findLegs(await around(line, options), routeDurationS, stops, options.month),
    legTable: async (line, routeDurationS, candidates, options) =>
      buildLegTable(await around(line, options), routeDurationS, candidates, options.month),
    shapingPoints: async (path, options) => findShapingPoints(await load(options), path, options),
  };
}
