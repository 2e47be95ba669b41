// For its effect: it installs the loader behind `import()`.
import 'expo';
import { create } from 'zustand';
import { restartIfOutdated } from '../services/updates';

function load() {
  useLater.setState({ failed: false });
  import('./later.js').then(
    (later) => useLater.setState({ later }),
    () => useLater.setState({ failed: true }),
  );
}

/** The exports of later.js as `later`, which is null until they have arrived. If they have `failed` to, there is `retry`. */
export const useLater = create(() => ({ later: null, failed: false, retry: () => restartIfOutdated().then(load) }));

// Asked for this early, they are in by the time that the page counts as loaded.
load();
