import { generateInSlices } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { runInSlices } from './slices.js';

/** Generates `{type, difficulty, seed}` without freezing the screen. A phone has one thread, so it works in slices. */
export const generateInBackground = (request, isUrgent) =>
  runInSlices(generateInSlices(typeById(request.type), request), isUrgent);
