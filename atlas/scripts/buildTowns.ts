// Compiles lib/search/towns.json. Run with `npm run atlas:towns`; see docs/search.md.
import { writeFileSync } from 'node:fs';

import { least, rollups, sort } from 'd3-array';

import { distanceM, type LatLon } from '@/lib/geo/point';
import { nameKey } from '@/lib/search/spelling';
import {
  degreeCellOf,
  GATEWAY_FAME,
  RADIX,
  ROW_END,
  STEPS_PER_DEGREE,
  type TownsFile,
} from '@/lib/search/townList';

import { countyOf } from './towns/counties';
import { readGeoNames, readList, readZips, type SourceTown } from './towns/sources';

/** In a smaller town, its centre is a better place to drive to than the middle of its ZIP code. */
const OWN_ZIP_POSITION_FROM = 50_000;
/** A listed town any farther from a ZIP code of its name is only a namesake. */
const ZIP_REACH_M = 80_000;
/** Post offices of parks, which the guide knows better. */
const PARK_POST_OFFICE =
  /(National|Natl) (Park|Pk)$|^(Bryce Canyon|Crater Lake|Death Valley|Devils Tower|Grand Canyon|Lake Powell|Monument Valley)$/;

const towns = readGeoNames().filter(({ name }) => !PARK_POST_OFFICE.test(name));
const gatewayLines = readList('gateway-towns.txt');
const nicknames = new Map<SourceTown, string[]>();
const namesakes = new Map<string, SourceTown[]>();

const lookUpKey = (name: string, code: string) => `${nameKey(name).replaceAll(' ', '')} ${code}`;
const townsNamed = (name: string, code: string) => namesakes.get(lookUpKey(name, code)) ?? [];
const register = (town: SourceTown, name = town.name) =>
  namesakes.set(lookUpKey(name, town.code), [...townsNamed(name, town.code), town]);

function addTown({ name, code, lat, lon }: LatLon & { name: string; code: string }): SourceTown {
  const town = { name, code, lat, lon, population: 0 };
  towns.push(town);
  register(town);
  return town;
}

function listedTown(name: string, code: string): SourceTown {
  const [town] = sort(townsNamed(name, code), ({ population }) => -population);
  if (!town) throw new Error(`No source has ${name}, ${code}. Check the spelling, or give its position.`);
  return town;
}

/** A city abroad must not hide its American namesakes, and one overseas least of all. */
function fameOf(town: SourceTown): number {
  const { population, abroad } = town;
  if (!abroad) return Math.max(population, gateways.has(town) ? GATEWAY_FAME : 0);
  return Math.min(population / 2, abroad.country === 'Canada' ? 200_000 : 20_000);
}

const coded = (figure: number) => Math.round(figure).toString(RADIX);
const codedPoint = ({ lat, lon }: LatLon) => [coded(lat * STEPS_PER_DEGREE), coded(lon * STEPS_PER_DEGREE)];

const inParts = (rows: { part: string; row: string }[]) =>
  Object.fromEntries(
    rollups(
      rows,
      (some) => some.map(({ row }) => row).join(ROW_END),
      ({ part }) => part,
    ),
  );

for (const town of towns) if (!town.abroad) register(town);

for (const [name = '', code = '', lat, lon] of gatewayLines) {
  if (lat && townsNamed(name, code).length === 0) addTown({ name, code, lat: Number(lat), lon: Number(lon) });
}

for (const [name = '', code = '', others = ''] of readList('town-nicknames.txt')) {
  const town = listedTown(name, code);
  nicknames.set(town, others.split(','));
  for (const nickname of others.split(',')) register(town, nickname);
}

const zips = readZips().flatMap((zip) => {
  const [nearest] = sort(townsNamed(zip.name, zip.code), (town) => distanceM(town, zip));
  if (nearest && (!zip.isSurveyed || zip.code === 'AK' || distanceM(nearest, zip) < ZIP_REACH_M))
    return [{ ...zip, town: nearest }];
  if (!zip.isSurveyed) return [];
  const isPark = PARK_POST_OFFICE.test(zip.name);
  return [{ ...zip, town: isPark ? least(towns, (town) => distanceM(town, zip))! : addTown(zip) }];
});

const gateways = new Set(gatewayLines.map(([name = '', code = '']) => listedTown(name, code)));
const areas = new Map<string, number>();

function areaNumberOf(town: SourceTown): number {
  const { code, abroad } = town;
  const area = (abroad ? ['', code, abroad.province, abroad.country] : [countyOf(town), code]).join('|');
  if (!areas.has(area)) areas.set(area, areas.size);
  return areas.get(area)!;
}

const names = towns.flatMap((town) =>
  [town.name, ...(nicknames.get(town) ?? [])].map((name) => ({ town, key: nameKey(name) })),
);
const references = new Map<SourceTown, string>();
const rowCounts = new Map<string, number>();

const townRows = sort(names, ({ key }) => key).map(({ town, key }) => {
  const { name, population } = town;
  const part = key[0]!;
  const rowNumber = rowCounts.get(part) ?? 0;
  rowCounts.set(part, rowNumber + 1);
  references.set(town, part + coded(rowNumber));
  const figures = [...new Set([population, fameOf(town)])].map(coded);
  const cells = [key === name.toLowerCase() ? '' : key, name, coded(areaNumberOf(town))];
  return { part, row: [...cells, ...codedPoint(town), ...figures].join('|') };
});

const zipRows = zips.map(({ zip, town, isSurveyed, ...point }) => {
  const position = isSurveyed && town.population >= OWN_ZIP_POSITION_FROM ? codedPoint(point) : [];
  return { part: zip.slice(0, 3), row: [zip.slice(3), references.get(town), ...position].join('|') };
});

const atHome = sort(
  towns.filter(({ abroad }) => !abroad),
  ({ lat }) => lat,
);
const file: TownsFile = {
  areas: [...areas.keys()].join(ROW_END),
  towns: inParts(townRows),
  zips: inParts(zipRows),
  cells: inParts(atHome.map((town) => ({ part: degreeCellOf(town), row: references.get(town)! }))),
};
writeFileSync('lib/search/towns.json', `${JSON.stringify(file, null, 1)}\n`);
console.log(
  `Wrote ${atHome.length} US towns, ${towns.length - atHome.length} abroad and ${zips.length} ZIP codes.`,
);
