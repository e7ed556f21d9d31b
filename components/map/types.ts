import type { LatLon, Position } from '@/lib/geo/point';
import type { Category, Spot } from '@/lib/places/types';

export type Path = readonly Position[];

export interface MapPlace extends LatLon {
  id: string;
  category: Category;
  name?: string;
  /** Where places crowd, the higher keeps its icon and name. Without it, the earlier one does. */
  score?: number;
}

export interface MapStop extends LatLon {
  /** Its place's id, so that the place is not drawn twice. */
  id: string;
  name: string;
}

export interface MapRing {
  centre: LatLon;
  radiusM: number;
}

/** An array or object that keeps its identity is not sent to the renderer again. */
export interface OutdoorMapProps {
  /** What a screen reader says of the map. */
  label: string;
  routes?: readonly Path[];
  /** A few characters for each route, such as its time. Each is drawn where its route runs alone. */
  routeLabels?: readonly string[];
  chosenRoute?: number;
  /** The itinerary through the stops, drawn over the chosen route. */
  drive?: Path;
  /** Dashed lines for ground with no known road. Those from `start` and `destination` to the route come unasked. */
  gaps?: readonly Path[];
  /** A hike's breadcrumb, one line between pauses. */
  track?: readonly Path[];
  places?: readonly MapPlace[];
  /** A place or a stop. */
  selectedPlaceId?: string | null;
  /** Numbered in order. */
  stops?: readonly MapStop[];
  start?: Spot;
  destination?: Spot;
  vias?: readonly Spot[];
  /** A search's centre and range. */
  ring?: MapRing | null;
  you?: LatLon | null;
  /** The camera then also keeps this state's stretch of the chosen route in view. */
  outlinedState?: string | null;
  /** The camera fits these positions, or fills the visible map with this ring, whenever the identity changes. */
  fitTo: Path | MapRing;
  /** The height hidden under the status bar and a search box. By default, the status bar and `MapControls`. */
  topInset?: number;
  /** Something stands between the corner buttons too, so a route may not rise there. */
  hasTopBar?: boolean;
  /** In the top right corner, where there are more than one. */
  cornerButtons?: number;
  /** What `MapTray` reports. Give it only with a tray: in a wide window it makes room for the side panel. */
  bottomInset?: number;
  /** A tap that met no pin, with the ground that the finger covered around it. */
  onPressGround?: (point: LatLon, reachM: number) => void;
  onPressPlace?: (id: string) => void;
  /** Without it, a tap on a stop goes to `onPressPlace`. */
  onPressStop?: (id: string) => void;
  onLongPress?: (point: LatLon) => void;
  /** The user moved the map. `centre` is the middle of what can be seen of it. */
  onUserPan?: (centre: LatLon) => void;
}
