import { AxeBuilder } from '@axe-core/playwright';
import { connectGamepad } from './board.js';
import { button, expect, launch, test } from './fixtures.js';
import { tour } from './tour.js';

test.describe.configure({ timeout: 120000 });

test('axe finds nothing serious on any screen', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await tour(page, async (name) => {
    await page.evaluate(() =>
      Promise.allSettled(
        document
          .getAnimations()
          .filter((each) => each.effect.getTiming().iterations === 1)
          .map((each) => each.finished),
      ),
    );
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        name,
      )
      .toEqual([]);
  });
});

/** Presses `direction` until the focus is on `target`, and checks that it shows at every stop. */
async function steer(page, press, direction, target) {
  await target.waitFor({ state: 'attached' });
  for (
    let presses = 0;
    presses < 30 && !(await target.evaluate((control) => control === document.activeElement));
    presses++
  ) {
    await press(direction);
    await expect(page.locator(':focus')).toHaveCSS('outline-width', '3px');
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
}

const KEYS = {
  up: 'ArrowUp',
  down: 'ArrowDown',
  left: 'ArrowLeft',
  right: 'ArrowRight',
  select: 'Space',
  back: 'Escape',
};
const INPUTS = { 'the keyboard': (page) => (action) => page.keyboard.press(KEYS[action]), 'a D-pad': connectGamepad };

for (const [input, connect] of Object.entries(INPUTS)) {
  test(`the menus can be worked by ${input} alone`, async ({ page }) => {
    await launch(page);
    const press = await connect(page);
    async function choose(direction, target) {
      await steer(page, press, direction, target);
      await press('select');
    }

    await steer(page, press, 'down', page.getByTestId('daily-5'));
    await choose('up', page.getByRole('tab', { name: 'Ladders' }));
    await choose('down', page.getByTestId('ladder-slant'));
    await choose('down', button(page, 'Play level 1'));
    await choose('down', button(page, 'Next'));
    await expect(page.getByText(/^Step 2 of/)).toBeVisible();
    // As in a puzzle, a D-pad's first Back only leaves the board.
    if (input === 'a D-pad') await press('back');
    await press('back');
    await expect(button(page, 'Play level 1')).toBeFocused();
    await press('back');
    await expect(page.getByTestId('ladder-slant')).toBeFocused();

    await choose('up', button(page, 'Settings'));
    await choose('down', button(page, 'Colour-blind palette'));
    await choose('down', page.getByRole('radio', { name: 'Protanopia' }));
    await expect(button(page, 'Colour-blind palette')).toContainText('Protanopia');
    await choose('down', button(page, 'Language'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await press('back');
    await choose('down', page.getByRole('switch', { name: 'Nudges' }));
    await expect(page.getByRole('switch', { name: 'Nudges' })).not.toBeChecked();
    await choose('down', button(page, /^Store$/));
    await choose('down', button(page, 'Buy for $0.99'));
    await expect(page.getByText('Purchased: 5')).toBeVisible();
  });
}
