/** Each language under its own name. */
export const LANGUAGES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

const baseOf = (tag) => tag.split('-')[0];

/** The first of the device's language tags that the app speaks, or English. */
export function closestLanguage(tags) {
  const spoken = Object.keys(LANGUAGES);
  return tags.map((tag) => spoken.find((language) => baseOf(language) === baseOf(tag))).find(Boolean) ?? 'en';
}
