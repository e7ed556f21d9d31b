import { decode, encode } from '@googlemaps/polyline-codec';

import type { Position } from './point';

const DECIMALS = 6;
const swap = ([a, b]: [number, number]): [number, number] => [b, a];

export const decodePath = (geometry: string): Position[] => decode(geometry, DECIMALS).map(swap);
export const encodePath = (path: readonly Position[]): string => encode(path.map(swap), DECIMALS);
