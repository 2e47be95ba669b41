import { button, launch, seed } from './fixtures.js';

/** Visits every screen as a new player would, in English, and calls `look(name)` on each. */
export async function tour(page, look) {
  const tab = (name) => page.getByRole('tab', { name }).click();
  const press = (name) => button(page, name).click();
  const back = () => button(page, /^Back$/).click();
  async function at(testId, name = testId) {
    await page.getByTestId(testId).waitFor();
    await look(name);
  }

  await page.clock.install({ time: '2027-03-01T12:00:00Z' });
  await seed(page, { 'play-clock': { date: '2027-03-01', playedMs: 3600000, extensionsMs: 0 } });
  await launch(page);
  await look('daily');
  await tab('Free Play');
  await look('free play');
  await tab('Ladders');
  await look('ladders');
  await page.getByTestId('ladder-slant').click();
  await at('level-1', 'ladder');
  await press('How to play');
  await at('guide', 'rules');
  await tab('Controls');
  await look('controls');
  await tab('Techniques');
  await look('techniques');
  await page.getByTestId('technique-row').first().click();
  await at('technique');
  await back();
  await back();
  await press('Play level 1');
  await press('Next');
  await at('tutorial');
  await press('Skip');
  await at('hint', 'puzzle');
  await page.keyboard.press('s');
  await at('settings');
  await press('Language');
  await page.getByRole('dialog').waitFor();
  await look('languages');
  await press('Cancel');
  for (const name of ['How to play', 'Linked devices', 'Game center', /^Store$/]) {
    await press(name);
    await look(String(name));
    await back();
  }

  await page.getByRole('switch', { name: 'Daily play limit' }).click();
  await back();
  await at('limit-reached');
}
