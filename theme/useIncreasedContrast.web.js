import { useSyncExternalStore } from 'react';

const query = matchMedia('(prefers-contrast: more)');

function subscribe(onChange) {
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export const useIncreasedContrast = () => useSyncExternalStore(subscribe, () => query.matches);
