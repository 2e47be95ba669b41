/** A phone runs one copy of the app. In a browser, the twin of this file reports what other tabs save. */
export function onSavedElsewhere() {}
