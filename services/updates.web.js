let saveAll = async () => true;

/** Never at the cost of a move: while something is unsaved, the page stays as it is. */
async function restart() {
  if (await saveAll()) window.location.reload();
}

/**
 * Keeps the whole app in the browser's cache. A new version waits until the next launch, so that a game in hand keeps the
 * scripts that it started with. `save` resolves to whether everything is saved.
 */
export function keepUpToDate(save) {
  saveAll = save;
  // Browsers allow this only over HTTPS and on localhost.
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return;
  let hadVersion = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => (hadVersion ? restart() : (hadVersion = true)));
  serviceWorker
    .register('./sw.js')
    .then((registration) =>
      registration.waiting ? registration.waiting.postMessage({ type: 'SKIP_WAITING' }) : registration.update(),
    )
    // Offline, there is no new version to find.
    .catch(() => {});
}

/** For a script that failed to load. If a new version has replaced this one on the server, trying again cannot find it. */
export async function restartIfOutdated() {
  const running = document.querySelector('script[src*="/index-"]')?.getAttribute('src');
  const page = await fetch(window.location.pathname, { cache: 'no-store' }).catch(() => null);
  if (running && page?.ok && !(await page.text()).includes(running)) await restart();
}
