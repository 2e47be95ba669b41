import { closestLanguage } from '../languages.js';

test.each([
  [['de-AT', 'en-US'], 'de'],
  [['sv-SE', 'fr-CA'], 'fr'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('a device set to %j starts in %s', (tags, language) => {
  expect(closestLanguage(tags)).toBe(language);
});
