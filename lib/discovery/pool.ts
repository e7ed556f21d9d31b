import { cellAt, cellsAround } from '@/lib/geo/grid';
import { distanceM, type LatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { StateAtlas } from '@/lib/geo/states';
import type { Feature } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/clock';

import { chooseBest, type Candidate, type Shelf } from './choose';
import { bandOf, describeParts, labelUnnamed } from './describe';
import { isInScope, segmentAt } from './filter';
import { pinFeature } from './measure';
import { createMerger, type Group, type Part } from './merge';
import { PRIZED_WORTH, scoreOf, worthOf } from './score';
import type { Discovery, Findings, Scope } from './types';

const NEIGHBOUR_M = 2000;

/** Every place found so far, measured against one route and shelved so that choosing is instant. */
export function createPool(line: RouteLine, routeDistanceM: number, atlas: Pick<StateAtlas, 'stateAt'>) {
  const merger = createMerger();
  const shelves = new Map<string, Shelf>();
  const candidates = new Map<Group, Candidate>();
  const namedByCell = new Map<number, Part[]>();
  const changed = new Set<Group>();
  let orderedShelves: Shelf[] = [];

  function nearestName(point: LatLon): string | undefined {
    let nearest: { name?: string; awayM: number } = { awayM: NEIGHBOUR_M };
    for (const other of cellsAround(cellAt(point))) {
      for (const { pin, feature } of namedByCell.get(other) ?? []) {
        const awayM = Math.abs(pin.lat - point.lat) < 0.02 ? distanceM(point, pin) : Infinity;
        if (awayM < nearest.awayM) nearest = { name: feature.name, awayM };
      }
    }
    return nearest.name;
  }

  function candidateFor(group: Group): Candidate | undefined {
    if (group.parts.length === 0) return undefined;
    const { feature, pin, worth } = describeParts(group.parts);
    const band = bandOf(pin.offM);
    if (band < 0) return undefined;
    const { id, category, tags, bounds } = feature;
    const place: Discovery = {
      id,
      name: feature.name || labelUnnamed(tags, nearestName(pin)),
      category,
      lat: pin.lat,
      lon: pin.lon,
      offRouteM: pin.offM,
      alongRouteM: pin.alongM,
      segment: segmentAt(pin.alongM, routeDistanceM),
      state: atlas.stateAt(pin),
      tags,
      score: scoreOf(worth, pin.offM),
    };
    if (bounds) place.bounds = bounds;
    const twentieth = Math.min(19, Math.floor((20 * pin.alongM) / (line.lengthM || 1)));
    const isPrized = worth >= PRIZED_WORTH;
    const key = `${twentieth} ${band} ${category} ${place.state} ${isPrized}`;
    const shelf = shelves.get(key) ?? { twentieth, isPrized, candidates: [] };
    shelves.set(key, shelf);
    return { place, shelf };
  }

  function slotOf({ shelf, place }: Candidate): number {
    let low = 0;
    let high = shelf.candidates.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const other = shelf.candidates[middle]!.place;
      if (other.score > place.score || (other.score === place.score && other.id < place.id)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function reshelve(group: Group) {
    changed.delete(group);
    const old = candidates.get(group);
    old?.shelf.candidates.splice(old.shelf.candidates.indexOf(old), 1);
    candidates.delete(group);
    const candidate = candidateFor(group);
    if (!candidate) return;
    candidate.shelf.candidates.splice(slotOf(candidate), 0, candidate);
    candidates.set(group, candidate);
  }

  /** An unnamed place takes its label from its neighbours, which may arrive after it. */
  const unnamedByCell = new Map<number, string[]>();
  function relabelAround(cell: number) {
    for (const other of cellsAround(cell)) {
      for (const id of unnamedByCell.get(other) ?? []) changed.add(merger.groupOf(id)!);
    }
  }
  const renamedCells = new Set<number>();

  return {
    add(feature: Feature) {
      const pin = pinFeature(line, feature);
      // The lines are measured and no longer needed; an empty list still marks the feature as large.
      const part = {
        feature: feature.lines ? { ...feature, lines: [] } : feature,
        pin,
        worth: worthOf(feature),
      };
      for (const group of merger.add(part)) changed.add(group);
      const cell = cellAt(pin);
      if (!feature.name) append(unnamedByCell, cell, feature.id);
      else if (!feature.lines) {
        append(namedByCell, cell, part);
        renamedCells.add(cell);
      }
    },

    /** Call after adding, before choosing. */
    async settle() {
      if (unnamedByCell.size > 0) await forEachInSlices(renamedCells, relabelAround);
      renamedCells.clear();
      await forEachInSlices(changed, reshelve);
      if (orderedShelves.length < shelves.size)
        orderedShelves = [...shelves.keys()].sort().map((key) => shelves.get(key)!);
    },

    /** The best `cap` places in scope. Those `kept` are listed as they are, in place of what they became. */
    choose(scope: Scope, cap: number, kept: readonly Discovery[]): Omit<Findings, 'unsearched'> {
      const inScope = orderedShelves.filter(({ candidates: [head] }) => head && isInScope(head.place, scope));
      const standIns = new Map<Candidate, Discovery>();
      const absent: Discovery[] = [];
      for (const place of kept.filter((other) => isInScope(other, scope))) {
        const group = merger.groupOf(place.id);
        const candidate = group && candidates.get(group);
        if (candidate && isInScope(candidate.place, scope) && !standIns.has(candidate))
          standIns.set(candidate, place);
        else absent.push(place);
      }
      const count = inScope.reduce((sum, shelf) => sum + shelf.candidates.length, 0);
      const room = cap - absent.length;
      const chosen =
        count <= room
          ? inScope.flatMap((shelf) => shelf.candidates)
          : chooseBest(inScope, room, [...standIns.keys()]);
      const discoveries = [
        ...absent,
        ...chosen.map((candidate) => standIns.get(candidate) ?? candidate.place),
      ];
      return { discoveries, found: count + absent.length };
    },
  };
}

function append<T>(lists: Map<number, T[]>, key: number, item: T) {
  if (!lists.get(key)?.push(item)) lists.set(key, [item]);
}
