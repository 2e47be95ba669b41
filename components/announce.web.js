const KEPT_MESSAGES = 3;

/** Has a screen reader speak `message`, through the live region in public/index.html. */
export function announce(message) {
  const region = document.getElementById('announcer');
  // A new node each time, so that a repeated message is spoken again.
  region.append(Object.assign(document.createElement('p'), { textContent: message }));
  if (region.childElementCount > KEPT_MESSAGES) region.firstElementChild.remove();
}
