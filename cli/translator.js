import { createInstance } from 'i18next';
import { stringsOf } from './languages.js';

/** i18next's `t` for the app's own strings, in Node. */
export function translator(language = 'en', options = {}) {
  const i18n = createInstance();
  const resources = { [language]: stringsOf(language) };
  i18n.init({
    lng: language,
    resources,
    fallbackNS: 'candidates',
    initAsync: false,
    interpolation: { escapeValue: false },
    ...options,
  });
  return i18n.t;
}

const MOST_REMEMBERED = 20_000;

/** A solve says the same few sentences again and again, and translating one costs as much as finding its step. */
export function remembering(t) {
  const said = new Map();
  return (key, values) => {
    const id = key + JSON.stringify(values);
    if (said.size === MOST_REMEMBERED) said.clear();
    if (!said.has(id)) said.set(id, t(key, values));
    return said.get(id);
  };
}
