import { button, expect, launch, test, text } from './support/app';

test('a link cannot pass the safety notice, and opens after it', async ({ page }) => {
  await page.goto('/about');
  await expect(text(page, 'Check before you go')).toBeVisible();
  await expect(text(page, 'Privacy')).toHaveCount(0);
  await button(page, 'I understand').click();
  await expect(page.getByRole('heading', { name: 'About' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Find routes')).toBeVisible();
});

/** Each link, with the buttons that lead from it to the planner. */
const BAD_LINKS = {
  '/place': ['Go back'],
  '/quest/nope': ['Plan a Quest'],
  '/quest/nope/discoveries': ['Back'],
  '/hikes/nope': ['Hike History', 'Back'],
  '/hikes/nope/card': ['Back'],
  '/routes': [],
  '/pick?field=nope': ['Back'],
  '/upgrade?for=constructor': ['Close'],
  '/no/such/screen': ['Plan a Quest'],
};

test('a link to nothing always has a way to the planner', async ({ page }) => {
  await launch(page, '/about', { isUnlocked: true });
  for (const [link, buttons] of Object.entries(BAD_LINKS)) {
    await page.goto(link);
    for (const name of buttons) await button(page, name).click();
    await expect(button(page, 'Find routes'), link).toBeVisible();
  }
});
