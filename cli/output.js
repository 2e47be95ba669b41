import { once } from 'node:events';
import { loadType } from './types.js';

/** Waits for a slow reader, so that a long run holds little in memory. */
export async function printLine(text) {
  if (!process.stdout.write(`${text}\n`)) await once(process.stdout, 'drain');
}

async function puzzleText(puzzle) {
  const { id, difficulty, width, height, stepCount } = puzzle;
  const { look } = await loadType(puzzle.type);
  const title = `${id} (${puzzle.type}, ${difficulty}, ${width}x${height}, ${stepCount} steps)`;
  return `${title}\n\n${look.text(puzzle, null)}\n`;
}

export const printPuzzle = async (puzzle, { json }) =>
  printLine(json ? JSON.stringify(puzzle) : await puzzleText(puzzle));
