import { cellAt, cellsAround } from '@/lib/geo/grid';
import { distanceM, METRES_PER_MILE, type LatLon } from '@/lib/geo/point';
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
import { RANGES, type Discovery, type Findings, type Scope } from './types';

const NEIGHBOUR_M = 2000;

/** Every place found so far, measured against one route and shelved so that choosing is instant. */
export function createPool(line: RouteLine, routeDistanceM: number, atlas: Pick<StateAtlas, 'stateAt'>) {
  const merger = createMerger();
  const shelves = new Map<string, Shelf>();
  const candidates = new Map<Group, Candidate>();
  const discoveries = new WeakMap<Candidate, Discovery>();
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
    const whole = describeParts(group.parts);
    const { feature, pin, worth } = whole;
    const band = bandOf(pin.offM);
    const rangeMiles = RANGES[band];
    if (!rangeMiles) return undefined;
    const offRouteM = rangeMiles * METRES_PER_MILE;
    const { category } = feature;
    const state = atlas.stateAt(pin);
    const twentieth = Math.min(19, Math.floor((20 * pin.alongM) / (line.lengthM || 1)));
    const isPrized = worth >= PRIZED_WORTH;
    const key = `${twentieth} ${band} ${category} ${state} ${isPrized}`;
    const shelf = shelves.get(key) ?? { twentieth, offRouteM, category, state, isPrized, candidates: [] };
    shelves.set(key, shelf);
    const name = feature.name || labelUnnamed(feature.kind, nearestName(pin));
    return { whole, name, score: scoreOf(worth, pin.offM), shelf };
  }

  /** Made only for the few that are chosen, and once, so that their rows need no redrawing. */
  function discoveryOf(candidate: Candidate): Discovery {
    const made = discoveries.get(candidate);
    if (made) return made;
    const { whole, name, score, shelf } = candidate;
    const { id, kind, category, source, tags, guide, bounds } = whole.feature;
    const { lat, lon, offM, alongM } = whole.pin;
    const place: Discovery = {
      id,
      name,
      kind,
      category,
      source,
      lat,
      lon,
      offRouteM: offM,
      alongRouteM: alongM,
      segment: segmentAt(alongM, routeDistanceM),
      state: shelf.state,
      tags,
      score,
    };
    if (guide) place.guide = guide;
    if (bounds) place.bounds = bounds;
    discoveries.set(candidate, place);
    return place;
  }

  function slotOf({ shelf, score, whole }: Candidate): number {
    let low = 0;
    let high = shelf.candidates.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const other = shelf.candidates[middle]!;
      if (other.score > score || (other.score === score && other.whole.feature.id < whole.feature.id))
        low = middle + 1;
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
      const inScope = orderedShelves.filter(
        (shelf) => shelf.candidates.length > 0 && isInScope(shelf, scope),
      );
      const standIns = new Map<Candidate, Discovery>();
      const absent: Discovery[] = [];
      for (const place of kept.filter((other) => isInScope(other, scope))) {
        const group = merger.groupOf(place.id);
        const candidate = group && candidates.get(group);
        if (candidate && isInScope(candidate.shelf, scope) && !standIns.has(candidate))
          standIns.set(candidate, place);
        else absent.push(place);
      }
      const count = inScope.reduce((sum, shelf) => sum + shelf.candidates.length, 0);
      const room = cap - absent.length;
      const chosen =
        count <= room
          ? inScope.flatMap((shelf) => shelf.candidates)
          : chooseBest(inScope, room, [...standIns.keys()]);
      const listed = chosen.map((candidate) => standIns.get(candidate) ?? discoveryOf(candidate));
      return { discoveries: [...absent, ...listed], found: count + absent.length };
    },
  };
}

function append<T>(lists: Map<number, T[]>, key: number, item: T) {
  if (!lists.get(key)?.push(item)) lists.set(key, [item]);
}
