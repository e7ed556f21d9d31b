import { decode, encode } from '@googlemaps/polyline-codec';

import type { Position } from './point';

const DECIMALS = 6;
const swap = (pair: [number, number]): [number, number] => [pair[1], pair[0]];

export const decodePath = (geometry: string): Position[] => decode(geometry, DECIMALS).map(swap);
export const encodePath = (path: readonly Position[]): string => encode(path.map(swap), DECIMALS);
