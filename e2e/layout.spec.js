import { expect, test } from './fixtures.js';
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
