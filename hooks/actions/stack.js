/** The enabled handlers, oldest first. */
export const handlers = [];

/** Offers an action to each handler from the newest down, until one does not return false. True if one took it. */
export const dispatchAction = (action, source, how = {}) =>
  [...handlers].reverse().some((handler) => handler(action, source, how) !== false);
