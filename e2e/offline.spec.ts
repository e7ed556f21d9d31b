import { button, expect, test } from './support/app';
import { discoveryRows, fastestMiles, openQuest, planDrive, routeCards, startQuest } from './support/quest';

/** The entrance of Arches National Park, on US 191. */
const ARCHES_ENTRANCE = [expect.closeTo(38.62, 1), expect.closeTo(-109.62, 1)];

// The `test` fixture blocks every request that leaves this machine. This one also makes none.
test('with no server and no signal, Denver to Moab leads to real places in two states', async ({
  page,
  openedLinks,
}) => {
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).hostname || '127.0.0.1'));
  await page.goto('/');
  await button(page, 'I understand').click();
  await planDrive(page, 'Denver', 'Moab');
  await expect(routeCards(page).first()).toContainText('I-70');
  expect(Math.abs((await fastestMiles(page)) - 354)).toBeLessThanOrEqual(4);
  await startQuest(page);

  for (const [state, place] of [
    ['Colorado', 'Hanging Lake'],
    ['Utah', 'Arches National Park'],
  ] as const) {
    await button(page, /^State/).click();
    await page.getByRole('radio', { name: new RegExp(`^${state}`) }).click();
    await expect(discoveryRows(page).first()).toHaveAccessibleName(new RegExp(state));
    await button(page, `Add ${place}`).first().click();
  }

  await openQuest(page);
  await button(page, 'Navigate to Arches National Park').click();
  await expect.poll(() => openedLinks).toHaveLength(1);
  const destination = new URL(openedLinks[0]!).searchParams.get('destination')!;
  expect(destination.split(',').map(Number)).toEqual(ARCHES_ENTRANCE);
  expect([...hosts]).toEqual(['127.0.0.1']);
});
