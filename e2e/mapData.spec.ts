import { button, expect, launch, test, text } from './support/app';

test('the public servers take an email address and a yes, and are not contacted for that', async ({
  page,
}) => {
  const outside: string[] = [];
  page.on('request', (request) => {
    if (/openstreetmap|overpass-api/.test(request.url())) outside.push(request.url());
  });
  await launch(page, '/settings');
  await button(page, 'Map data, Built-in atlas').click();
  await button(page, 'Try the public servers').click();
  await expect(page.getByRole('link', { name: /policy/ })).toHaveCount(3);
  await button(page, 'Accept the policies').click();
  await expect(text(page, 'Enter an email address')).toBeVisible();
  await page.getByLabel('Your email address').fill('me@example.org');
  await button(page, 'Accept the policies').click();

  await button(page, /^Map data, Servers in use/).click();
  await expect(page.getByLabel('Places (Overpass)')).toHaveValue('https://overpass-api.de/api');
  await button(page, 'Use the atlas alone').click();
  await expect(button(page, 'Map data, Built-in atlas')).toBeVisible();
  expect(outside).toEqual([]);
});

test('one server can be set alone, and stays after a restart', async ({ page }) => {
  await launch(page, '/settings');
  await button(page, /^Map data/).click();
  await page.getByLabel('Search (Nominatim)').fill('https://search.invalid/');
  await button(page, 'Save').click();
  await expect(text(page, 'Not saved. Check “Contact”.')).toBeVisible();
  await page.getByLabel('Contact').fill('me@example.org');
  await button(page, 'Save').click();
  await expect(button(page, /^Map data, Servers in use/)).toBeVisible();

  await page.goto('/map-data');
  await expect(page.getByLabel('Search (Nominatim)')).toHaveValue('https://search.invalid');
  await expect(page.getByLabel('Routes (OSRM)')).toHaveValue('');
});
