import { generateInSlices } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { reportingProgress, runInSlices } from './slices.js';

/**
 * Generates `{type, difficulty, size, seed}` without freezing the screen. A phone has one thread, so it works in slices.
 * Once `signal` is aborted, the work stops and gives undefined.
 */
export function generateInBackground(request, { signal, isUrgent, onProgress = () => {} } = {}) {
  const slices = reportingProgress(generateInSlices(typeById(request.type), request), onProgress);
  signal?.addEventListener('abort', () => slices.return());
  return runInSlices(slices, isUrgent);
}
