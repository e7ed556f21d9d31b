import { join } from 'node:path';

import { decodePath } from '@/lib/geo/polyline';
import { toLatLon } from '@/lib/geo/point';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { readRouteFile } from '@/scripts/cli/routeFile';
import { readGnis } from '@/testing/gnis';
import { startStandIn } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { discoveryRows, planDrive, startQuest } from './support/quest';

const data = process.env.FIELD_DATA ?? '';

test('a real Virginia drive shows the guide’s picks and the server’s places', async ({ page }) => {
  test.skip(!data, 'Set FIELD_DATA to the folder of real input.');
  test.slow();
  const path = decodePath(readRouteFile(join(data, 'routes', 'virginia.geojson')).geometry);
  const elements = readGnis(data).filter(({ tags }) => tags?.['gnis:state'] === 'Virginia');
  const standIn = await startStandIn({
    elements,
    routes: [path],
    searchResults: [
      { name: 'Route start', ...toLatLon(path[0]!) },
      { name: 'Route end', ...toLatLon(path.at(-1)!) },
    ],
  });
  try {
    await launch(page, '/', { ownServers: standIn.servers });
    await planDrive(page, 'Route start', 'Route end');
    await startQuest(page);
    await expect(discoveryRows(page).first()).toContainText('Virginia');
    await expect(button(page, /^Recommended: Shenandoah National Park,/)).toBeVisible();

    const labels = await button(page, /^Add /).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
    const inGuide = new Set(bundledGuide.all().map(({ name }) => `Add ${name}`));
    const served = labels.filter((label) => !inGuide.has(label!));
    expect(served.length).toBeGreaterThan(0);
    expect(elements.map(({ tags }) => `Add ${tags?.name}`)).toEqual(expect.arrayContaining(served));
    await expect(text(page, /Built-in atlas.*OpenStreetMap/)).toBeVisible();
  } finally {
    await standIn.close();
  }
});
