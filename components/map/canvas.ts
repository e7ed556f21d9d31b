import type { Feature } from 'geojson';

import type { LatLon } from '@/lib/geo/point';
import type { Scheme } from '@/lib/theme';

import type { CameraView } from './camera';
import type { Sources } from './useSources';

/** What these layers draw within `reach` points of a tap. */
export type FindDrawn = (layers: string[], reach: number) => Promise<Feature[]>;

type Corner = [x: number, y: number];

export const boxAround = ([x, y]: Corner, reach: number): [Corner, Corner] => [
  [x - reach, y - reach],
  [x + reach, y + reach],
];

/** What the phone's renderer and the web's both take. */
export interface MapCanvasProps {
  /** `scheme`, `tileUrl` and `firstView` are fixed for the life of a canvas. */
  scheme: Scheme;
  tileUrl: string | undefined;
  firstView: CameraView;
  sources: Sources;
  /** The camera moves whenever this object's identity changes. */
  view: CameraView;
  moveMs: number;
  onPress: (at: LatLon, findDrawn: FindDrawn) => void;
  onLongPress: (at: LatLon) => void;
  onSettle: (view: CameraView, isByUser: boolean) => void;
}
