import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const LOCALES = new URL('../locales/', import.meta.url);

export const languages = () => readdirSync(LOCALES).filter((name) => /^[a-z]{2}(-\w+)?$/.test(name));

/** A language's strings, by namespace. */
export function stringsOf(language) {
  const folder = new URL(`${language}/`, LOCALES);
  const read = (file) => [basename(file, '.json'), JSON.parse(readFileSync(new URL(file, folder), 'utf8'))];
  return Object.fromEntries(readdirSync(folder).map(read));
}
