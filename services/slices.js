// Work that the player waits for takes most of each frame. Work done ahead leaves the frame to the player's taps.
const URGENT = { workMs: 12, restMs: 0 };
const AHEAD = { workMs: 4, restMs: 24 };
const PROGRESS_EVERY_MS = 200;

/** Runs a generator function's work a few milliseconds at a time, so that the screen stays alive. */
export async function runInSlices(slices, isUrgent = () => true) {
  for (;;) {
    const { workMs, restMs } = isUrgent() ? URGENT : AHEAD;
    await new Promise((resume) => setTimeout(resume, restMs));
    const until = performance.now() + workMs;
    do {
      const { done, value } = slices.next();
      if (done) return value;
    } while (performance.now() < until);
  }
}

/** The same work, which tells `onProgress` a few times a second how many slices it has done. */
export function* reportingProgress(slices, onProgress) {
  let toldAt = performance.now();
  for (let count = 1; ; count++) {
    const { done, value } = slices.next();
    if (done) return value;
    if (performance.now() - toldAt >= PROGRESS_EVERY_MS) {
      toldAt = performance.now();
      onProgress(count);
    }
    yield;
  }
}
