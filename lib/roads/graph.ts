import Flatbush from 'flatbush';

import { METRES_PER_DEGREE, type LatLon } from '../geo/point';
import type { SeasonalRoad } from './types';

/**
 * The arrays of roads.bin, in file order. Roads run both ways: edge `e` is arc `2e` forwards and `2e + 1`
 * backwards, so an arc leaves `ends[arc]` and reaches `ends[arc ^ 1]`.
 */
const SECTIONS = {
  /** By node: longitude and latitude, in `SHAPE_UNITS`. */
  nodes: Int32Array,
  /** By node: where its arcs begin in `arcs`. */
  firstArc: Uint32Array,
  arcs: Uint32Array,
  /** By node: equal for nodes that roads join, and 0 for the mainland. */
  component: Uint16Array,
  /** By landmark, then node: a lower bound of the cost between them, in `LANDMARK_UNIT_S`. */
  landmarks: Uint16Array,
  ends: Uint32Array,
  metres: Uint32Array,
  seconds: Uint16Array,
  flags: Uint16Array,
  /** By edge: texts, 0 for none. */
  roadName: Uint16Array,
  scenicName: Uint16Array,
  /** By edge: how good a drive it is, from 0 to `BEST_SCENERY`. */
  scenery: Uint8Array,
  scenicEdges: Uint32Array,
  /** By edge: its row of `seasons`, 0 for none. */
  season: Uint16Array,
  /** Rows of name, first month and last month. */
  seasons: Uint16Array,
  seasonalEdges: Uint32Array,
  /** By edge: where the steps to its inner vertices begin in `shapes`. */
  firstShape: Uint32Array,
  shapes: Int16Array,
  edgeBoxes: Uint8Array,
  firstLetter: Uint32Array,
  letters: Uint16Array,
  /** Short runs of river and shore, in grid cells. A shore has its water on the right. */
  firstWaterPoint: Uint32Array,
  waterPoints: Uint16Array,
  waterKind: Uint8Array,
  /** By run: how far along the shores it begins, in km. Separate shores are `SEPARATE_SHORES_KM` apart. */
  waterKm: Uint32Array,
  waterBoxes: Uint8Array,
  /** A hash of the road lists that the file was built from. */
  listsDigest: Uint8Array,
};

type SectionName = keyof typeof SECTIONS;
export type Sections = { [Name in SectionName]: (typeof SECTIONS)[Name]['prototype'] };

export interface Graph extends Sections {
  nodeCount: number;
  edgeCount: number;
  edgeIndex: Flatbush;
  waterIndex: Flatbush;
}

export const Flag = {
  ferry: 1,
  toll: 2,
  unpaved: 4,
  canada: 8,
  freeway: 16,
  divided: 32,
  town: 64,
  /** An edge of no length between a freeway and the roads that meet it. */
  ramp: 128,
  border: 256,
  /** An added road, whose line can be a mile out. */
  sketched: 512,
} as const;
export const Water = { smallRiver: 0, greatRiver: 1, lake: 2, sea: 3 } as const;
export const SEPARATE_SHORES_KM = 10_000;

/** To the degree, so about 11 m each. */
export const SHAPE_UNITS = 10_000;
export const LANDMARK_UNIT_S = 3;
export const BEST_SCENERY = 100;

/** Both indexes use a grid on which North America fits 16 bits. */
export const CELLS_PER_DEGREE = 500;
export const CELL_M = METRES_PER_DEGREE / CELLS_PER_DEGREE;
export const gridX = (lon: number) => (lon + 180) * CELLS_PER_DEGREE;
export const gridY = (lat: number) => lat * CELLS_PER_DEGREE;

const NAMES = Object.keys(SECTIONS) as SectionName[];
const SIGNATURE = 0x31_44_52_4f;
const aligned = (bytes: number) => Math.ceil(bytes / 8) * 8;
/** The signature, the file's size, and each array's length. */
const HEADER_BYTES = aligned((NAMES.length + 2) * 4);

export function packGraph(sections: Sections): ArrayBuffer {
  const size = NAMES.reduce((bytes, name) => bytes + aligned(sections[name].byteLength), HEADER_BYTES);
  const file = new Uint8Array(size);
  new Uint32Array(file.buffer).set([SIGNATURE, size, ...NAMES.map((name) => sections[name].length)]);
  let offset = HEADER_BYTES;
  for (const name of NAMES) {
    const { buffer, byteOffset, byteLength } = sections[name];
    file.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += aligned(byteLength);
  }
  return file.buffer;
}

/** Lays views over the file. Nothing is copied or parsed. */
export function openGraph(file: ArrayBuffer): Graph {
  const header = file.byteLength < HEADER_BYTES ? [] : new Uint32Array(file, 0, NAMES.length + 2);
  if (header[0] !== SIGNATURE || header[1] !== file.byteLength) throw new Error('The roads file is damaged');
  let offset = HEADER_BYTES;
  const views = NAMES.map((name, index) => {
    const view = new SECTIONS[name](file, offset, header[index + 2]);
    offset += aligned(view.byteLength);
    return [name, view];
  });
  const sections = Object.fromEntries(views) as Sections;
  return {
    ...sections,
    nodeCount: sections.component.length,
    edgeCount: sections.metres.length,
    edgeIndex: Flatbush.from(file, sections.edgeBoxes.byteOffset),
    waterIndex: Flatbush.from(file, sections.waterBoxes.byteOffset),
  };
}

export const textOf = ({ letters, firstLetter }: Graph, text: number): string =>
  String.fromCharCode(...letters.subarray(firstLetter[text], firstLetter[text + 1]));

export const hasFlag = (graph: Graph, edge: number, flags: number) => (graph.flags[edge]! & flags) !== 0;

export const arcsFrom = ({ arcs, firstArc }: Graph, node: number) =>
  arcs.subarray(firstArc[node], firstArc[node + 1]);

export const nodePoint = ({ nodes }: Graph, node: number): LatLon => ({
  lat: nodes[node * 2 + 1]! / SHAPE_UNITS,
  lon: nodes[node * 2]! / SHAPE_UNITS,
});

export const seasonalRoad = (graph: Graph, season: number): SeasonalRoad => ({
  name: textOf(graph, graph.seasons[season * 3]!),
  fromMonth: graph.seasons[season * 3 + 1]!,
  toMonth: graph.seasons[season * 3 + 2]!,
});
