import { button, expect, launch, test, text } from './support/app';
import { planPlainsDrive, searchFor, startPlainsStandIn } from './support/quest';

const SHORT_OF_EASTERBY = [
  [-121, 44],
  [-119.1125, 44],
];

test('one route is preselected and says so, a far road end is told, and a via adds a route', async ({
  page,
}) => {
  const standIn = await startPlainsStandIn({ routes: [SHORT_OF_EASTERBY] });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await expect(page.getByRole('radio', { name: /Early Falls/ })).toBeChecked();
  await expect(text(page, 'Only one route was found')).toBeVisible();
  await expect(text(page, 'The road ends 5.6 mi from your destination')).toBeVisible();
  await expect(text(page, '5 of 5 free Quests left')).toBeVisible();

  await button(page, 'Go via…').click();
  await searchFor(page, '44.01, -120.95');
  await button(page, /^44\.01/).click();
  await expect(page.getByRole('radiogroup', { name: 'Routes' }).getByRole('radio')).toHaveCount(2);
  // The tray is back at its rest, with room for the new card.
  await expect(page.getByRole('radio', { checked: true, name: / mi, / })).toBeInViewport({ ratio: 1 });
  await standIn.close();
});

test('no driving route is its own message', async ({ page }) => {
  const standIn = await startPlainsStandIn({ routes: [] });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await expect(text(page, 'No driving route')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
  await standIn.close();
});
