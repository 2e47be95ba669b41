// Each maps './<language>/<namespace>.json' to its strings. English ships with the app; the rest load when asked for.
export const englishFiles = require.context('../locales', true, /^\.\/en\/[^/]+\.json$/);
export const translatedFiles = require.context('../locales', true, /^\.\/(?!en\/|_)[^/]+\/[^/]+\.json$/, 'lazy');
