import { finish } from '../engine/slices.js';
import { generateInSlices } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { reportingProgress } from './slices.js';

addEventListener('message', ({ data: { request }, ports: [reply] }) => {
  try {
    const slices = generateInSlices(typeById(request.type), request);
    reply.postMessage({ puzzle: finish(reportingProgress(slices, (progress) => reply.postMessage({ progress }))) });
  } catch (error) {
    reply.postMessage({ failure: error.message });
  }
});
