#!/usr/bin/env node
import { writeFileSync } from 'node:fs';
import { program } from 'commander';
import { grade } from '../engine/grade.js';
import { isAcceptable } from '../engine/search.js';
import { DIFFICULTIES, tierOf } from '../engine/solve.js';
import { entryOf, packBlock } from '../puzzles/common/packing.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { nonogram } from '../puzzles/nonogram/index.js';
import { drawGlyphs, pixelsOf } from './pictureCourse/raster.js';
import { RECIPES } from './pictureCourse/recipes.js';

const HEADER = `// Built by scripts/packPictures.js.
// The pictures are Material Design Icons, by Pictogrammers, changed into pixels. Apache License 2.0: see NOTICE.`;

program.description("Builds Nonogram's Pictures course from the app's icon font.").parse();

const runsOf = (line) => (line.match(/#+/g) ?? []).map((run) => run.length);

function levelOf(name, difficulty, rows) {
  const columns = [...rows[0]].map((_, x) => rows.map((row) => row[x]).join(''));
  const givens = { rows: rows.map(runsOf), cols: columns.map(runsOf) };
  const puzzle = { width: columns.length, height: rows.length, givens };
  const board = boardOf(nonogram, puzzle);
  if (!isAcceptable({ board, tier: tierOf(difficulty) }, board.clues.slice()))
    program.error(`error: "${name}" does not pass the gate as ${difficulty}`);
  const entry = entryOf({ ...puzzle, solution: nonogram.writeSolution(board), stepCount: board.stepCount });
  return { entry: [name, ...entry], steps: grade(boardOf(nonogram, puzzle)).steps };
}

async function levelsAt(difficulty) {
  const glyphs = await drawGlyphs(RECIPES[difficulty].map(([name]) => name));
  return RECIPES[difficulty].map(([name, side, across, down, percent], index) =>
    levelOf(name, difficulty, pixelsOf(glyphs[index], { side, across, down, percent })),
  );
}

const byDifficulty = await Promise.all(DIFFICULTIES.map(levelsAt));
const techniques = {};
byDifficulty.flat().forEach(({ steps }, index) => {
  for (const { technique } of steps) techniques[technique] ??= { firstLevel: index + 1 };
});
const pictures = { techniques, blocks: byDifficulty.map((levels) => packBlock(levels.map(({ entry }) => entry))) };

const text = `${HEADER}\nexport const PACKED_COURSES = ${JSON.stringify({ pictures }, null, 1)};\n`;
writeFileSync(new URL('../puzzles/packed/courses.js', import.meta.url), text);
console.log(`courses.js: ${Math.round(text.length / 1000)} KB`);
