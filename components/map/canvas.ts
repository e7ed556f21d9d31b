import type { LatLon } from '@/lib/geo/point';
import type { Scheme } from '@/lib/theme';

import type { CameraView } from './camera';
import type { Pin } from './pins';
import type { Sources } from './useSources';

/** What the phone's renderer and the web's both take. */
export interface MapCanvasProps {
  /** Fixed for the life of a canvas. */
  scheme: Scheme;
  tileUrl: string | undefined;
  sources: Sources;
  pins: readonly Pin[];
  /** The camera moves whenever this object's identity changes. */
  view: CameraView;
  moveMs: number;
  onPress: (at: LatLon) => void;
  onLongPress: (at: LatLon) => void;
  onSettle: (view: CameraView, isByUser: boolean) => void;
}
