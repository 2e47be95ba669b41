import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';

const LOCALES = new URL('../locales/', import.meta.url);

export const languages = () => readdirSync(LOCALES).filter((name) => !name.includes('.') && !name.startsWith('_'));

/** A language's strings, by namespace. */
export function stringsOf(language) {
  const folder = new URL(`${language}/`, LOCALES);
  const read = (file) => [basename(file, '.json'), JSON.parse(readFileSync(new URL(file, folder), 'utf8'))];
  return Object.fromEntries(readdirSync(folder).map(read));
}

/** i18next's `t` for the app's own strings, in Node. */
export function translator(language = 'en', options = {}) {
  const i18n = createInstance();
  const resources = { [language]: stringsOf(language) };
  i18n.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false }, ...options });
  return i18n.t;
}
