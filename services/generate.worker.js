import { generate } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';

addEventListener('message', ({ data: { request }, ports: [reply] }) => {
  try {
    reply.postMessage({ puzzle: generate(typeById(request.type), request) });
  } catch (error) {
    reply.postMessage({ failure: error.message });
  }
});
