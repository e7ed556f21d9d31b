import { forEachInSlices } from '@/lib/time/slices';

import type { RouteLine } from './routeLine';
import { loadStateAtlas } from './states';

const STEP_M = 2000;

export interface StateRun {
  state: string;
  fromM: number;
}

async function findRuns(line: RouteLine): Promise<StateRun[]> {
  const atlas = await loadStateAtlas();
  const runs: StateRun[] = [];
  await forEachInSlices(new Array(Math.ceil(line.lengthM / STEP_M) + 1).keys(), (step) => {
    const fromM = Math.min(step * STEP_M, line.lengthM);
    const point = line.pointAt(fromM);
    // A road beside a border river wanders over the drawn line without leaving its state.
    if (runs.length > 0 && fromM < line.lengthM && atlas.borderDistanceM(point) < 1000) return;
    const state = atlas.stateAt(point);
    if (state && state !== runs.at(-1)?.state) runs.push({ state, fromM });
  });
  return runs;
}

const runsByLine = new WeakMap<RouteLine, Promise<StateRun[]>>();

/** Where the route enters each state. */
export function stateRuns(line: RouteLine): Promise<StateRun[]> {
  const runs = runsByLine.get(line) ?? findRuns(line);
  runsByLine.set(line, runs);
  return runs;
}
