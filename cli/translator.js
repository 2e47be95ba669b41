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
