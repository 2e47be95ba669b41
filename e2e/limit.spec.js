import { openLevel, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, settings, test } from './fixtures.js';

// In hops, since running every frame of half an hour would take minutes.
async function wait(page, minutes) {
  for (let passed = 0; passed < minutes * 60; passed += 30) await page.clock.fastForward(30000);
}

test('check 8: a 15 minute limit blocks play after 15 minutes, and "15 more" resumes it', async ({ page }) => {
  const limit = page.getByTestId('limit-reached');
  await page.clock.install({ time: '2027-03-01T12:00:00Z' });
  await seed(page, { ...TUTORIALS_SEEN, ...settings({ dailyLimitMin: 15 }) });
  await launch(page);
  await wait(page, 20);
  await openLevel(page, 'slant');
  await wait(page, 14);
  await expect(page.getByRole('grid')).toBeVisible();
  await wait(page, 1);
  await expect(limit).toContainText('The limit resets in 11 h 25 min');
  await expect(page.getByRole('grid')).toBeHidden();

  await page.keyboard.press('Escape');
  await expect(page.getByTestId('home')).toBeVisible();
  await page.getByTestId('ladder-slant').tap();
  await page.getByTestId('level-1').tap();
  await button(page, 'Allow 15 more minutes').tap();
  await expect(page.getByRole('grid')).toBeVisible();
  await wait(page, 14);
  await expect(limit).toBeHidden();
  await wait(page, 1);
  await button(page, 'Stop for today').tap();
  await expect(page.getByTestId('home')).toBeVisible();
});

test('raising the limit from behind its screen leaves Settings open, and then resumes play', async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T12:00:00Z' });
  const used = { 'play-clock': { date: '2027-03-01', playedMs: 15 * 60000, extensionsMs: 0 } };
  await seed(page, { ...TUTORIALS_SEEN, ...settings({ dailyLimitMin: 15 }), ...used });
  await launch(page);
  await page.getByTestId('daily-1').tap();
  await expect(page.getByTestId('limit-reached')).toBeVisible();
  await page.keyboard.press('s');
  await button(page, 'More time').tap();
  await button(page, 'More time').tap();
  await button(page, 'Back').tap();
  await expect(page.getByRole('grid')).toBeVisible();
});

test('the limit screen, left open over midnight, leads home and uses none of the new day', async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T23:40:00Z' });
  const used = { 'play-clock': { date: '2027-03-01', playedMs: 15 * 60000, extensionsMs: 0 } };
  await seed(page, { ...TUTORIALS_SEEN, ...settings({ dailyLimitMin: 15 }), ...used });
  await launch(page);
  await page.getByTestId('daily-1').tap();
  await expect(page.getByTestId('limit-reached')).toBeVisible();
  await wait(page, 40);
  await expect(page.getByTestId('home')).toBeVisible();
  await page.getByTestId('daily-1').tap();
  await expect(page.getByRole('grid')).toBeVisible();
});
