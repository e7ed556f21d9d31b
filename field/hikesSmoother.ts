import { METRES_PER_DEGREE, RADIANS, type LatLon } from '@/lib/geo/point';
import type { Fix } from '@/lib/hike/types';

/** In m²/s³: a walker's velocity changes by about 0.3 m/s in 10 s. */
const AGILITY = 0.01;
/** A stated accuracy is a 68% radius, which is 1.5 standard deviations along one axis. */
const SIGMAS_PER_ACCURACY = 1.5;

/** A position and a velocity, their variances and their covariance. */
interface Belief {
  x: number;
  v: number;
  xx: number;
  xv: number;
  vv: number;
}

const predict = ({ x, v, xx, xv, vv }: Belief, dt: number): Belief => ({
  x: x + v * dt,
  v,
  xx: xx + 2 * dt * xv + dt ** 2 * vv + (AGILITY * dt ** 3) / 3,
  xv: xv + dt * vv + (AGILITY * dt ** 2) / 2,
  vv: vv + AGILITY * dt,
});

function correct({ x, v, xx, xv, vv }: Belief, reading: number, sigma: number): Belief {
  const [kx, kv] = [xx / (xx + sigma ** 2), xv / (xx + sigma ** 2)];
  return {
    x: x + kx * (reading - x),
    v: v + kv * (reading - x),
    xx: xx - kx * xx,
    xv: xv - kx * xv,
    vv: vv - kv * xv,
  };
}

function smoothAxis(fixes: readonly Fix[], readings: readonly number[]): number[] {
  const secondsTo = (index: number) => (fixes[index]!.t - fixes[Math.max(0, index - 1)]!.t) / 1000;
  let belief: Belief = { x: readings[0]!, v: 0, xx: 100, xv: 0, vv: 4 };
  const beliefs = fixes.map(({ accuracyM }, index) => {
    belief = correct(predict(belief, secondsTo(index)), readings[index]!, accuracyM / SIGMAS_PER_ACCURACY);
    return belief;
  });
  for (let index = beliefs.length - 2; index >= 0; index--) {
    const [now, next, dt] = [beliefs[index]!, beliefs[index + 1]!, secondsTo(index + 1)];
    const { x, v, xx, xv, vv } = predict(now, dt);
    const pullX = (vv * (next.x - x) - xv * (next.v - v)) / (xx * vv - xv ** 2);
    const pullV = dt * pullX + (xx * (next.v - v) - xv * (next.x - x)) / (xx * vv - xv ** 2);
    now.x += now.xx * pullX + now.xv * pullV;
    now.v += now.xv * pullX + now.vv * pullV;
  }
  return beliefs.map(({ x }) => x);
}

/** A constant-velocity Kalman smoother (Rauch–Tung–Striebel). It shares no rule with the recorder. */
export function smoothTrack(fixes: readonly Fix[]): LatLon[] {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(fixes[0]!.lat * RADIANS);
  const north = smoothAxis(
    fixes,
    fixes.map(({ lat }) => lat * METRES_PER_DEGREE),
  );
  const east = smoothAxis(
    fixes,
    fixes.map(({ lon }) => lon * metresPerLon),
  );
  return north.map((metres, index) => ({
    lat: metres / METRES_PER_DEGREE,
    lon: east[index]! / metresPerLon,
  }));
}
