import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { LatLon } from '@/lib/geo/point';

/**
 * Model-written positions of the 48 capitols, which the reference gives only as addresses. New Hampshire's has the
 * ZIP code 03303, so its drives end on Boscawen's North Main Street, 12 km north of the State House.
 */
const CAPITOLS = `
AL 32.378 -86.301  AZ 33.448 -112.097  AR 34.747 -92.289  CA 38.577 -121.494  CO 39.739 -104.985  CT 41.764 -72.682
DE 39.157 -75.520  FL 30.438 -84.281  GA 33.749 -84.388  ID 43.618 -116.200  IL 39.798 -89.655  IN 39.769 -86.163
IA 41.591 -93.604  KS 39.048 -95.678  KY 38.187 -84.875  LA 30.457 -91.187  ME 44.307 -69.782  MD 38.979 -76.491
MA 42.358 -71.064  MI 42.734 -84.555  MN 44.955 -93.102  MS 32.304 -90.182  MO 38.579 -92.173  MT 46.586 -112.018
NE 40.808 -96.700  NV 39.164 -119.766  NH 43.300 -71.612  NJ 40.221 -74.770  NM 35.682 -105.940  NY 42.653 -73.757
NC 35.780 -78.639  ND 46.821 -100.783  OH 39.961 -82.999  OK 35.492 -97.503  OR 44.938 -123.030  PA 40.264 -76.884
RI 41.831 -71.415  SC 34.000 -81.033  SD 44.367 -100.346  TN 36.166 -86.784  TX 30.275 -97.740  UT 40.777 -111.888
VT 44.262 -72.581  VA 37.539 -77.434  WA 47.036 -122.905  WV 38.336 -81.612  WI 43.075 -89.384  WY 41.140 -104.820`;

function capitolAt(address: string): LatLon {
  const [, state] = /([A-Z]{2}) \d{5}$/.exec(address)!;
  const [, lat, lon] = new RegExp(`${state} (\\S+) (\\S+)`).exec(CAPITOLS)!;
  return { lat: Number(lat), lon: Number(lon) };
}

/** Real drives between the capitols. The speeds were tuned on the even rows. */
export function readCapitalDrives() {
  const file = readFileSync(join(process.env.FIELD_DATA ?? '', 'reference/capital-drives.tsv.gz'));
  const [, ...rows] = gunzipSync(file).toString().trim().split('\n');
  return rows.map((row, index) => {
    const [from, to, metres, seconds] = row.split('\t');
    return {
      points: [capitolAt(from!), capitolAt(to!)],
      distanceM: Number(metres),
      durationS: Number(seconds),
      isHeldOut: index % 2 === 1,
    };
  });
}
