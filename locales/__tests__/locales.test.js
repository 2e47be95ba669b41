import { languages, stringsOf } from '../../cli/languages.js';
import { LANGUAGES } from '../../i18n/languages.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (strings, path) =>
  typeof strings === 'string'
    ? [[path, strings]]
    : Object.entries(strings).flatMap(([key, inner]) => flatten(inner, path ? `${path}.${key}` : key));

/** For each key, its plural forms and the values and nested strings that they use. */
function shapeOf(language) {
  const shape = {};
  for (const [key, text] of flatten(stringsOf(language))) {
    const entry = (shape[key.replace(PLURAL_SUFFIX, '')] ??= { forms: [], placeholders: new Set(), texts: [] });
    entry.texts.push(text);
    if (PLURAL_SUFFIX.test(key)) entry.forms.push(PLURAL_SUFFIX.exec(key)[1]);
    for (const [placeholder] of text.matchAll(/\{\{.*?\}\}|\$t\([^,)]*/g)) entry.placeholders.add(placeholder);
  }
  return shape;
}

const english = shapeOf('en');
const placeholdersOf = (shape) =>
  Object.fromEntries(Object.entries(shape).map(([key, { placeholders }]) => [key, [...placeholders].sort()]));

test('every language that the app offers has its folder', () => {
  expect(languages().sort()).toEqual(Object.keys(LANGUAGES).sort());
});

describe.each(languages())('%s', (language) => {
  const shape = shapeOf(language);

  test('has the keys and placeholders of English', () => {
    expect(placeholdersOf(shape)).toEqual(placeholdersOf(english));
  });

  test('has a form for every count', () => {
    const rules = new Intl.PluralRules(language);
    const needed = [...new Set([0, 1, 2, 5, 21, 100].map((count) => rules.select(count)))];
    const lacking = Object.keys(shape).filter(
      (key) => english[key]?.forms.length > 0 && needed.some((form) => !shape[key].forms.includes(form)),
    );
    expect(lacking).toEqual([]);
  });

  test('leaves no sentence in English', () => {
    const isSentence = (text) => text.replace(/\{\{.*?\}\}|\$t\(.*?\)/g, '').split(/[a-z]{2,}/).length > 5;
    const untranslated = Object.keys(shape).filter((key) =>
      shape[key].texts.some((text) => isSentence(text) && english[key]?.texts.includes(text)),
    );
    expect(language === 'en' ? [] : untranslated).toEqual([]);
  });
});
