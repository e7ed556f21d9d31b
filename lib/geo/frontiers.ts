import type { Bounds } from './point';

/**
 * The outlines do not tell a coast from a national border. Inside these boxes, what lies beyond
 * the outline is another country, or water narrow enough for the far bank to be one.
 */
const FRONTIERS: Record<string, Bounds[]> = {
  haroStrait: [[-123.3, 48.5, -122.9, 48.8]],
  fortyNinthParallel: [[-123.1, 48.98, -95.1, 49.4]],
  boundaryWaters: [[-95.2, 47.98, -89.5, 49.4]],
  stMarysRiver: [[-84.65, 46.05, -83.9, 46.56]],
  detroitRiver: [[-83.2, 42.05, -82.92, 42.37]],
  stClairRiver: [[-82.7, 42.5, -82.4, 43.02]],
  niagaraRiver: [[-79.1, 42.86, -78.88, 43.28]],
  stLawrenceRiver: [[-76.4, 44.1, -74.7, 45.05]],
  newEngland: [
    [-74.7, 44.98, -66.9, 47.5],
    [-67.05, 44.8, -66.9, 45],
  ],
  yukon: [[-141.05, 60.2, -140.9, 69.7]],
  alaskaPanhandle: [
    [-141, 60.05, -139, 60.4],
    [-139.2, 59.55, -135, 60.1],
    [-138.7, 59.2, -136, 59.7],
    [-137.7, 58.88, -137.2, 59.3],
    [-135.1, 58.8, -133, 59.7],
    [-133.9, 58.35, -132.5, 58.9],
    [-133.3, 57.85, -132.3, 58.4],
    [-132.8, 57.1, -131.5, 57.9],
    [-132.3, 56.7, -131, 57.3],
    [-131.9, 56.4, -130, 56.8],
    [-130.7, 54.7, -129.9, 56.4],
  ],
  diomedes: [[-169.1, 65.7, -168.8, 65.85]],
  virginIslands: [[-64.76, 18.35, -64.6, 18.4]],
  tijuana: [[-117.13, 32.5, -117, 32.56]],
  sonora: [[-117.05, 31.3, -106, 32.75]],
  rioGrande: [
    [-106.7, 25.8, -97.9, 31.9],
    [-97.9, 25.8, -97.3, 26.1],
    [-97.3, 25.8, -97.1, 25.98],
  ],
};

const BOXES = Object.values(FRONTIERS).flat();

export const isOnFrontier = (lon: number, lat: number): boolean =>
  BOXES.some((box) => lat >= box[1] && lat <= box[3] && lon >= box[0] && lon <= box[2]);
