// The source picture is too loud to lie under a route, so its shading and its greenness are taken apart and repainted.
import { join } from 'node:path';

import { blur2, range } from 'd3-array';
import { TileType } from 'pmtiles';
import sharp from 'sharp';

import { unproject } from '@/lib/tiles/mercator';

import { TILE_SIZE, tilesOf, writeArchive, type TileAddress } from './archive';
import { NORTH_AMERICA } from './shapes';

const COVERAGE = { bounds: NORTH_AMERICA, maxZoom: 6 };
const [WEST, SOUTH, EAST, NORTH] = NORTH_AMERICA;

/** Stored at full contrast. The style squeezes them into a pale or a dark range, which also hides JPEG's flaws. */
const DRY = [226, 210, 170];
const GREEN = [160, 194, 140];
const PLAIN = [205, 217, 170];
/** How far each channel moves with the light: shadows are cool. */
const SHADING = [1, 0.84, 0.84];
const SHADE_STRENGTH = 420;
const DEEPEST_SHADE = 95;
/** The picture fades to plain land over this many of its pixels, so that it has no edge. */
const FADE = 60;

interface Picture {
  data: Uint8Array | Uint8ClampedArray;
  info: { width: number; height: number };
}

const clamp = (value: number) => Math.max(0, Math.min(1, value));
const open = ({ data, info: { width, height } }: Picture) =>
  sharp(data, { raw: { width, height, channels: 3 } });

async function readPicture(folder: string): Promise<Picture> {
  const world = sharp(join(folder, 'shadedrelief.jpg'));
  const perDegree = (await world.metadata()).width / 360;
  return world
    .extract({
      left: (WEST + 180) * perDegree,
      top: (90 - NORTH) * perDegree,
      width: (EAST - WEST) * perDegree,
      height: (NORTH - SOUTH) * perDegree,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

function repaint({ data, info: { width, height } }: Picture): Picture {
  const measure = (read: (red: number, green: number, blue: number) => number) =>
    new Float32Array(width * height).map((_, at) =>
      read(data[3 * at]!, data[3 * at + 1]!, data[3 * at + 2]!),
    );
  const blurred = (values: Float32Array, radius: number) =>
    blur2({ data: values.slice(), width, height }, radius).data as Float32Array;

  const sea = measure((red, green, blue) => Number(blue > green + 6 && blue > red + 20));
  const land = blurred(sea, 0.6).map((share) => Number(share < 0.08));
  /** Leaves the sea out, which would otherwise draw a false slope along every coast. */
  function averageOverLand(values: Float32Array, radius: number) {
    const weights = blurred(land, radius);
    return blurred(
      values.map((value, at) => value * land[at]!),
      radius,
    ).map((total, at) => (weights[at]! > 0.005 ? total / weights[at]! : 0));
  }

  const light = measure((red, green, blue) => Math.log(1 + red + green + blue));
  const ambient = averageOverLand(light, 5);
  const shade = averageOverLand(
    light.map((value, at) => value - ambient[at]!),
    0.25,
  );
  const ruggedness = averageOverLand(shade.map(Math.abs), 3);
  const lushness = averageOverLand(
    measure((red, green) => clamp((green - red + 8) / 36)),
    5,
  );

  const painted = new Uint8ClampedArray(data.length).map((_, index) => {
    const [at, channel] = [Math.floor(index / 3), index % 3];
    const greenness = clamp(0.7 * lushness[at]! + clamp((ruggedness[at]! - 0.025) * 13));
    const ground = DRY[channel]! + (GREEN[channel]! - DRY[channel]!) * greenness;
    const lit =
      ground + SHADING[channel]! * DEEPEST_SHADE * Math.tanh((shade[at]! * SHADE_STRENGTH) / DEEPEST_SHADE);
    const inside = clamp(Math.min(at / width, height - at / width, width - (at % width)) / FADE);
    return PLAIN[channel]! + (lit - PLAIN[channel]!) * inside;
  });
  return { data: painted, info: { width, height } };
}

/** Reprojects a picture that already has this zoom's width, by blending its rows. */
function cutTile(
  { data, info: { width, height } }: Picture,
  [zoom, column, row]: TileAddress,
): Promise<Buffer> {
  const tile = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 3);
  for (let y = 0; y < TILE_SIZE; y++) {
    const [lon, lat] = unproject({ x: column * TILE_SIZE, y: row * TILE_SIZE + y + 0.5 }, zoom);
    const left = Math.round(((lon - WEST) / (EAST - WEST)) * width);
    const down = clamp((NORTH - lat) / (NORTH - SOUTH)) * (height - 1);
    const [above, below] = [Math.floor(down) * width * 3, Math.ceil(down) * width * 3];
    for (let index = 0; index < TILE_SIZE * 3; index++) {
      const across = Math.min(left + Math.floor(index / 3), width - 1) * 3 + (index % 3);
      const upper = data[above + across]!;
      tile[y * TILE_SIZE * 3 + index] = upper + (data[below + across]! - upper) * (down % 1);
    }
  }
  return open({ data: tile, info: { width: TILE_SIZE, height: TILE_SIZE } })
    .jpeg({ quality: 62 })
    .toBuffer();
}

export async function buildRelief(folder: string): Promise<Buffer> {
  const painted = repaint(await readPicture(folder));
  const tiles = [];
  for (const zoom of range(COVERAGE.maxZoom + 1)) {
    const width = Math.round((TILE_SIZE * 2 ** zoom * (EAST - WEST)) / 360);
    const scaled = await open(painted).resize({ width }).raw().toBuffer({ resolveWithObject: true });
    for (const address of tilesOf(COVERAGE).filter(([each]) => each === zoom))
      tiles.push({ address, data: await cutTile(scaled, address) });
  }
  return writeArchive(tiles, TileType.Jpeg, COVERAGE);
}
