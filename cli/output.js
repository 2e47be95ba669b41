import { once } from 'node:events';
import { typeById } from '../puzzles/index.js';

/** Waits for a slow reader, so that a long run holds little in memory. */
export async function printLine(text) {
  if (!process.stdout.write(`${text}\n`)) await once(process.stdout, 'drain');
}

export const boardText = (puzzle, solution) => typeById(puzzle.type).look.text(puzzle, solution);

function puzzleText(puzzle) {
  const { id, difficulty, width, height, stepCount } = puzzle;
  const title = `${id} (${puzzle.type}, ${difficulty}, ${width}x${height}, ${stepCount} steps)`;
  return `${title}\n\n${boardText(puzzle, null)}\n`;
}

export const printPuzzle = (puzzle, { json }) => printLine(json ? JSON.stringify(puzzle) : puzzleText(puzzle));
