import { COLORS, type CATEGORY_COLORS, type Scheme } from './colors';

const light = {
  land: '#E6EAD9',
  urban: '#E4E0D9',
  water: '#B4D3E0',
  shore: '#98BFD1',
  border: '#9A93A0',
  freeway: '#F3DDA6',
  freewayEdge: '#C4AB74',
  road: '#FFFFFF',
  roadEdge: '#B1AC97',
  shield: '#FFFFFF',
  shieldEdge: '#8C918A',
  interstate: '#55739B',
  interstateCrown: '#BC6A62',
  /** Behind every label. */
  halo: '#F8F8F0',
  city: '#2B302C',
  town: '#4F5752',
  state: '#6E6876',
  landform: '#75674E',
  park: '#356B3F',
  waterName: '#35688A',
  routeEdge: '#6B3115',
  otherRoute: '#EBC3A9',
  otherRouteEdge: '#946448',
};

const dark: typeof light = {
  land: '#29322C',
  urban: '#383A39',
  water: '#112638',
  shore: '#2A4F69',
  border: '#77747F',
  freeway: '#80775A',
  freewayEdge: '#6B654F',
  road: '#5F6860',
  roadEdge: '#4C554E',
  shield: '#2B312D',
  shieldEdge: '#79827B',
  interstate: '#3F5878',
  interstateCrown: '#8F524C',
  halo: '#171B18',
  city: '#E1E5E1',
  town: '#B4BCB5',
  state: '#9E9AA8',
  landform: '#A89F88',
  park: '#8DBB93',
  waterName: '#7BA7C4',
  routeEdge: '#1A0D06',
  otherRoute: '#4F382B',
  otherRouteEdge: '#D8B49E',
};

export const MAP_COLORS: Record<Scheme, typeof light> = { light, dark };

/** The same in both schemes. */
export const PIN_COLORS = {
  route: '#E07B45',
  stop: COLORS.light.clay,
  end: COLORS.light.ink,
  ring: '#FFFFFF',
  you: '#2563EB',
};

/** The categories' colours as text on a label's halo. */
export const CATEGORY_INKS: Record<Scheme, Record<keyof typeof CATEGORY_COLORS, string>> = {
  light: {
    waterfall: '#075985',
    trail: '#9A3412',
    park: '#166534',
    scenic: '#6B21A8',
    lake: '#115E59',
    beach: '#854D0E',
    landmark: '#3B3733',
  },
  dark: {
    waterfall: '#8CCBF2',
    trail: '#F8B08A',
    park: '#8FD6A3',
    scenic: '#D3B2F7',
    lake: '#7FD8CB',
    beach: '#E8C66F',
    landmark: '#D6D3D1',
  },
};
