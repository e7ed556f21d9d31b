export interface Travel {
  distanceM: number;
  durationS: number;
}

/** Minor roads are this much longer than the straight line. */
const WINDING = 1.35;
/** The last stretch is streets and car parks. A longer gap is mostly country road. */
const SLOW_STRETCH_M = 2500;
const SLOW_MPS = 32 / 3.6;
const COUNTRY_MPS = 55 / 3.6;

/** An estimate for a straight gap, which is driven on roads that the atlas lacks. */
export function gapTravel(gapM: number): Travel {
  const distanceM = gapM * WINDING;
  const slowM = Math.min(distanceM, SLOW_STRETCH_M);
  return { distanceM, durationS: slowM / SLOW_MPS + (distanceM - slowM) / COUNTRY_MPS };
}

export function totalTravel(...parts: Travel[]): Travel {
  const total = { distanceM: 0, durationS: 0 };
  for (let index = 0; index < parts.length; index++) {
    total.distanceM += parts[index]!.distanceM;
    total.durationS += parts[index]!.durationS;
  }
  return total;
}

export const roundTravel = ({ distanceM, durationS }: Travel): Travel => ({
  distanceM: Math.round(distanceM),
  durationS: Math.round(durationS),
});
