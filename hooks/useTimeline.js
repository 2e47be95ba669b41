import { useEffect, useState } from 'react';

/** Steps once through `frames`, holding each for its `ms` and staying on the last. Returns the index, and a replay. */
export function useTimeline(frames) {
  const [position, setPosition] = useState({ frames, index: 0 });
  const index = position.frames === frames ? position.index : 0;
  useEffect(() => {
    if (index === frames.length - 1) return undefined;
    const timer = setTimeout(() => setPosition({ frames, index: index + 1 }), frames[index].ms);
    return () => clearTimeout(timer);
  }, [frames, index]);
  return [index, () => setPosition({ frames, index: 0 })];
}
