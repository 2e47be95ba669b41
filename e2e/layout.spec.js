import { viewOf } from '../play/judge.js';
import { fingerOn, openAnyLevel, untilSettled } from './board.js';
import { expect, launch, test } from './fixtures.js';
import { tour } from './tour.js';

test.describe.configure({ timeout: 120000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Text that is cut off or broken inside a word, controls smaller than `least`, and a hint over its board. */
function layoutFaults(least) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden="true"], [role="grid"]'),
    );
  function isCut(text) {
    const box = text.getBoundingClientRect();
    const frame = (text.closest('[tabindex]') ?? document.body).getBoundingClientRect();
    return (
      text.scrollWidth > text.clientWidth + 1 ||
      text.scrollHeight > text.clientHeight + parseFloat(getComputedStyle(text).fontSize) / 2 ||
      box.left < Math.max(0, frame.left) - 1 ||
      box.right > Math.min(innerWidth, frame.right) + 1
    );
  }
  function isBroken({ firstChild: node }) {
    return [...(node?.data ?? '').matchAll(/(?<!\u00ad\p{L}*)\p{Script=Latin}+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getClientRects().length > 1;
    });
  }
  function coversBoard(hint) {
    const [a, b] = [hint.closest('[role="dialog"]'), document.querySelector('[role="grid"]')].map((each) =>
      each.getBoundingClientRect(),
    );
    return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  }
  const texts = shown('#root [dir="auto"], [role="dialog"] [dir="auto"]');
  const controls = shown('button, [role="radio"], [role="tab"], [role="switch"]');
  return Object.entries({
    cut: texts.filter(isCut),
    broken: texts.filter(isBroken),
    small: controls.filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least),
    covering: shown('[data-testid="hint-text"]').filter(coversBoard),
  }).flatMap(([fault, parts]) => parts.map((part) => `${fault}: ${part.ariaLabel ?? part.textContent}`));
}

function doubleTextSize() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('html { font-size: 200% }');
  document.adoptedStyleSheets = [sheet];
}

const DEVICES = [
  { device: 'a small phone with text at 200%', width: 360, height: 740, largeText: true, language: 'de' },
  { device: 'a small phone', width: 360, height: 740, language: 'ja', leftHanded: true },
  { device: 'a phone on its side', width: 740, height: 360, language: 'fr' },
  { device: 'a tablet with text at 200%', width: 1180, height: 820, largeText: true, language: 'pt-BR' },
  { device: 'a TV', width: 1920, height: 1080, least: 66, language: 'en' },
];

for (const { device, width, height, largeText, least = 44, ...chosen } of DEVICES) {
  test(`nothing is cut off or too small on ${device}, in ${chosen.language}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    if (largeText) await page.addInitScript(doubleTextSize);
    await tour(page, async (name) => expect.soft(await page.evaluate(layoutFaults, least), name).toEqual([]), chosen);
  });
}

const SMALL_PHONES = [
  { width: 360, height: 640, boardShare: 0.85 },
  { width: 360, height: 640, boardShare: 0.75, largeText: true },
  { width: 640, height: 360, boardShare: 0.8 },
  { width: 640, height: 360, boardShare: 0.8, largeText: true },
];

for (const { width, height, boardShare, largeText } of SMALL_PHONES) {
  test(`Kakuro, its tools and its longest remarks fit ${width}×${height}${largeText ? ' with large text' : ''}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    if (largeText) await page.addInitScript(doubleTextSize);
    const { puzzle, cells } = await openAnyLevel(page, 'kakuro', 300);
    const view = viewOf(puzzle, cells);
    const lengths = view.marks.map((_, cell) => JSON.stringify(view.type.look.remark(view, cell)).length);
    const cell = lengths.indexOf(Math.max(...lengths));
    await (await fingerOn(page, puzzle)).drag([(cell % puzzle.width) + 0.5, Math.floor(cell / puzzle.width) + 0.5]);

    const remarks = page.getByTestId('remarks');
    await expect(remarks).toContainText('down');
    expect(await remarks.evaluate((box) => box.scrollHeight - box.clientHeight)).toBeLessThanOrEqual(1);
    await expect(page.getByTestId('undo')).toBeInViewport({ ratio: 0.99 });
    expect((await page.getByTestId('board').boundingBox()).width).toBeGreaterThan(boardShare * Math.min(width, height));
    expect(await page.evaluate(layoutFaults, 44)).toEqual([]);
  });
}

test("a tutorial's rules fit a small phone, and where they cannot, a sign says that there is more", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launch(page);
  await page.getByRole('tab', { name: 'Ladders' }).tap();
  await page.getByTestId('ladder-lits').tap();
  await page.getByTestId('level-1').tap();
  const lastRule = page.getByText(/^Two tetrominoes of the same shape/);
  await expect(lastRule).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('more-below')).toBeHidden();
  await page.setViewportSize({ width: 360, height: 480 });
  await expect(page.getByTestId('more-below')).toBeVisible();
  await lastRule.evaluate((rule) => rule.scrollIntoView());
  await expect(page.getByTestId('more-below')).toBeHidden();
});

test('Free Play shows that more lies under its footer', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launch(page);
  await expect(page.getByTestId('more-below')).toBeHidden();
  await page.getByRole('tab', { name: 'Free Play' }).tap();
  await expect(page.getByTestId('more-below')).toBeVisible();
});

test('Up and Down scroll the words of a hint in large text, and the panel stays still', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.addInitScript(doubleTextSize);
  await openAnyLevel(page, 'sudoku', 1);
  await page.keyboard.press('h');
  await expect(page.getByTestId('apply')).toBeInViewport({ ratio: 1 });
  await untilSettled(page);
  const boxes = () => Promise.all(['hint-text', 'apply'].map((id) => page.getByTestId(id).boundingBox()));
  const atFirst = await boxes();
  await expect(page.getByTestId('hint-place')).not.toBeInViewport();
  for (let i = 0; i < 8; i++) await page.keyboard.press('ArrowDown');
  await expect(page.getByTestId('hint-place')).toBeInViewport();
  expect((await boxes())[1]).toEqual(atFirst[1]);
  for (let i = 0; i < 8; i++) await page.keyboard.press('ArrowUp');
  expect(await boxes()).toEqual(atFirst);
  for (let i = 0; i < 10; i++) await page.keyboard.press('ArrowDown');
  expect((await boxes())[1]).toEqual(atFirst[1]);
});
