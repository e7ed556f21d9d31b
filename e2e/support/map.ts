// Pins are layers, not elements, so these ask the renderer of the map on screen.
import { expect, type JSHandle, type Page } from '@playwright/test';
import type { FeatureCollection, Point, Polygon } from 'geojson';
import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';

import type { LatLon } from '@/lib/geo/point';
import type { ScreenPoint } from '@/lib/tiles/mercator';

const LAYERS = {
  selected: ['selected'],
  stops: ['stops'],
  ends: ['ends'],
  routeLabels: ['chosenRouteLabels', 'otherRouteLabels'],
  /** Those with an icon and a name. */
  places: ['places-foot', 'places-side'],
  /** Every place in view, stops among them. */
  dots: ['farDots', 'dots'],
  towns: ['city-names', 'town-names', 'village-names'],
};

/** The renderer, once its camera and its labels have come to rest. */
async function restingMap(page: Page): Promise<JSHandle<GlMap>> {
  const canvas = page.locator('.maplibregl-canvas').filter({ visible: true }).last();
  const isAtRest = () =>
    canvas.evaluate(async (element) => {
      const { map } = element as unknown as { map: GlMap };
      const pause = (ms: number) => new Promise<false>((resolve) => setTimeout(resolve, ms, false));
      map.triggerRepaint();
      // A map that a change of scheme has removed never goes idle.
      const isIdle = await Promise.race([map.once('idle').then(() => true), pause(3000)]);
      // The app sends data and moves the camera a render after the tap that asks for it.
      await pause(100);
      return isIdle && element.isConnected && map.loaded() && !map.isMoving();
    });
  await expect.poll(isAtRest, { message: 'the map comes to rest', intervals: [0] }).toBe(true);
  return canvas.evaluateHandle((element) => (element as unknown as { map: GlMap }).map);
}

const pinsIn = async (page: Page, layers: string[]) =>
  (await restingMap(page)).evaluate(
    (map, wanted) =>
      wanted
        .flatMap((id) => (map.getLayer(id) ? map.queryRenderedFeatures({ layers: [id] }) : []))
        .map(({ properties, geometry }) => {
          const [lon = 0, lat = 0] = (geometry as Point).coordinates;
          return { name: String(properties.name), lat, lon };
        }),
    layers,
  );

/** The names of what is drawn, in alphabetical order. */
export async function drawn(page: Page, kind: keyof typeof LAYERS): Promise<string[]> {
  return [...new Set((await pinsIn(page, LAYERS[kind])).map(({ name }) => name))].sort();
}

/** The middle of the whole map, with what a tray hides. */
export const camera = async (page: Page) =>
  (await restingMap(page)).evaluate((map) => ({
    lat: map.getCenter().lat,
    lon: map.getCenter().lng,
    zoom: map.getZoom(),
  }));

/** The centre of a search's ring, if one is drawn. */
export const ringCentre = async (page: Page): Promise<LatLon | undefined> =>
  (await restingMap(page)).evaluate(async (map) => {
    const { features } = (await map
      .getSource<GeoJSONSource>('ring')!
      .getData()) as FeatureCollection<Polygon>;
    // It starts in the north, so the south lies halfway round.
    const outline = features[0]?.geometry.coordinates[0];
    const [north, south] = [outline?.[0], outline?.[outline.length >> 1]];
    return north && south && { lat: (north[1]! + south[1]!) / 2, lon: north[0]! };
  });

/** Where a position lies in the window. */
export const screenPoint = async (page: Page, { lat, lon }: LatLon): Promise<ScreenPoint> =>
  (await restingMap(page)).evaluate(
    (map, at) => {
      const [{ x, y }, { left, top }] = [map.project(at), map.getCanvas().getBoundingClientRect()];
      return { x: left + x, y: top + y };
    },
    { lat, lon },
  );

export const groundAt = async (page: Page, point: ScreenPoint): Promise<LatLon> =>
  (await restingMap(page)).evaluate((map, { x, y }) => {
    const { left, top } = map.getCanvas().getBoundingClientRect();
    const { lat, lng } = map.unproject([x - left, y - top]);
    return { lat, lon: lng };
  }, point);

/** Where a place, a stop, an end or a route's label is drawn in the window. It waits for the pin. */
export async function pinPoint(page: Page, name: string): Promise<ScreenPoint> {
  const { towns: _, ...pins } = LAYERS;
  let pin: LatLon | undefined;
  const find = async () =>
    (pin = (await pinsIn(page, Object.values(pins).flat())).find((each) => each.name === name));
  await expect.poll(find, `${name} is on the map`).toBeDefined();
  return screenPoint(page, pin!);
}

const tap = (page: Page, { x, y }: ScreenPoint) => page.mouse.click(x, y);

export const tapMap = async (page: Page, at: LatLon) => tap(page, await screenPoint(page, at));
export const tapPin = async (page: Page, name: string) => tap(page, await pinPoint(page, name));

/** Drags from a spot between the controls and the tray, and lets go with no fling. */
export async function dragMap(page: Page, dx: number, dy: number) {
  const { x, y } = await (
    await restingMap(page)
  ).evaluate((map) => {
    const { left, top, width } = map.getCanvas().getBoundingClientRect();
    return { x: left + width / 2, y: top + 140 };
  });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 4 });
  await page.waitForTimeout(250);
  await page.mouse.up();
  await restingMap(page);
}
