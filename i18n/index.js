import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishFiles, translatedFiles } from './files.js';

const namespaceOf = (file) => file.split('/').pop().replace('.json', '');

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  load: 'currentOnly',
  defaultNS: 'app',
  // The sentences that the digit types share.
  fallbackNS: 'candidates',
  resources: { en: Object.fromEntries(englishFiles.keys().map((file) => [namespaceOf(file), englishFiles(file)])) },
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

let wanted;

/** Loads a language's files and switches to it, unless another was asked for meanwhile. */
export async function switchLanguage(language) {
  wanted = language;
  const files = translatedFiles.keys().filter((file) => file.startsWith(`./${language}/`));
  const modules = await Promise.all(files.map((file) => translatedFiles(file)));
  files.forEach((file, index) => i18n.addResourceBundle(language, namespaceOf(file), modules[index].default));
  if (wanted === language && i18n.language !== language) await i18n.changeLanguage(language);
}
