import type { LatLon, Position } from '@/lib/geo/point';
import type { Category, Spot } from '@/lib/places/types';

export interface MapPlace extends LatLon {
  id: string;
  category: Category;
}

export interface OutdoorMapProps {
  /** What a screen reader says of the map. */
  label: string;
  routes?: readonly (readonly Position[])[];
  chosenRoute?: number;
  /** A hike's breadcrumb, one line between pauses. */
  track?: readonly (readonly Position[])[];
  places?: readonly MapPlace[];
  selectedPlaceId?: string | null;
  /** Numbered in order. */
  stops?: readonly LatLon[];
  start?: Spot;
  destination?: Spot;
  you?: LatLon | null;
  outlinedState?: string | null;
  /** The camera fits these whenever the array's identity changes. */
  fitTo: readonly Position[];
  /** The height hidden under a tray, which the camera and the credit keep clear of. */
  bottomInset?: number;
  /** A tap that met no place, with the ground that the finger covered around it. */
  onPressGround?: (point: LatLon, reachM: number) => void;
  /** Places that can be pressed merge into counted discs where they crowd. Others are small dots. */
  onPressPlace?: (id: string) => void;
  onLongPress?: (point: LatLon) => void;
  onUserPan?: (centre: LatLon) => void;
}
