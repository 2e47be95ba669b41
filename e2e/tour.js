import { translator } from '../cli/translator.js';
import { solveByTouch } from './board.js';
import { launch, seed, settings } from './fixtures.js';

/** Visits every screen and sheet as a new player would, and calls `look(name)` on each. `chosen` are settings. */
export async function tour(page, look, chosen = {}) {
  const t = translator(chosen.language, { defaultNS: 'app' });
  const named = (role, key, values) => page.getByRole(role, { name: t(key, values), exact: true });
  const tab = (key) => named('tab', key).click();
  const press = (key, values) => named('button', key, values).last().click();
  // In German, Undo has the same name, and comes later.
  const back = () => named('button', 'common.back').first().click();
  async function at(testId, name = testId) {
    await page.getByTestId(testId).waitFor();
    await look(name);
  }
  async function atSheet(name) {
    await page.getByRole('dialog').waitFor();
    await look(name);
  }

  await page.clock.install({ time: '2027-03-01T12:00:00Z' });
  await seed(page, { ...settings(chosen), 'play-clock': { date: '2027-03-01', playedMs: 3600000, extensionsMs: 0 } });
  await launch(page);
  await look('daily');
  await tab('home.tabs.free');
  await look('free play');
  await tab('home.tabs.ladders');
  await look('ladders');
  await page.getByTestId('ladder-slant').click();
  await at('level-1', 'ladder');
  await press('guide.title');
  await at('guide', 'rules');
  await tab('guide.tabs.controls');
  await look('controls');
  await tab('guide.tabs.techniques');
  await look('techniques');
  await page.getByTestId('technique-row').first().click();
  await at('technique');
  await page.getByTestId('practise').click();
  await at('practice');
  await back();
  await back();
  await back();
  await press('ladder.play', { level: 1 });
  await at('tutorial', 'tutorial rules');
  await press('common.next');
  await at('tutorial');
  await press('tutorial.skip');
  await at('hint', 'puzzle');
  await page.getByTestId('hint').click();
  await atSheet('hint');
  await press('common.close');
  await page.getByTestId('clock').click();
  await atSheet('timer');
  await press('puzzle:timer.set');
  await page.clock.fastForward('16:00');
  await named('button', 'puzzle:timer.leave').waitFor();
  await look('time up');
  await press('puzzle:timer.continue');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await solveByTouch(page);
  await look('result');
  await page.getByTestId('to-key-steps').click();
  await at('key-steps');
  await back();
  await page.getByTestId('result').getByRole('button').last().click();
  await page.getByTestId('hint').waitFor();

  await press('settings.title');
  await at('settings');
  await page.getByText(t('settings.language'), { exact: true }).click();
  await atSheet('languages');
  await press('common.cancel');
  for (const key of ['guide.title', 'sync:devices.title', 'sync:gameCenter.title', 'store.title']) {
    await press(key);
    await look(key);
    await back();
  }

  await page.getByText(t('settings.dailyLimit'), { exact: true }).click();
  await back();
  await at('limit-reached');
}
