/** Calls `listener(key, text)` for each record that another tab saves. */
export function onSavedElsewhere(listener) {
  window.addEventListener('storage', ({ key, newValue }) => newValue && listener(key, newValue));
}
