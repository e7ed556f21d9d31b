import { join } from 'node:path';

import { decodePath } from '@/lib/geo/polyline';
import { toLatLon } from '@/lib/geo/point';
import { readRouteFile } from '@/scripts/cli/routeFile';
import { readGnis } from '@/testing/gnis';
import { startStandIn } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { discoveryRows, planDrive } from './support/quest';

const data = process.env.FIELD_DATA ?? '';

test('a real Virginia drive shows real places in the app', async ({ page }) => {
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
    await button(page, 'Start Quest').click();
    await expect(discoveryRows(page).first()).toContainText('Virginia');
    const label = await button(page, /^Add /).first().getAttribute('aria-label');
    expect(elements.map(({ tags }) => `Add ${tags?.name}`)).toContain(label);
    await expect(text(page, 'Sample data')).toHaveCount(0);
  } finally {
    await standIn.close();
  }
});
