import { unique } from '../../engine/lists.js';
import { entryOf, puzzleOf, unpackBlock } from '../../puzzles/common/packing.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { PRACTICE } from '../../puzzles/packed/practice.js';
import { blankCells } from '../game.js';
import { fullNotesOn } from './moments.js';

/**
 * @typedef {object} Position A part-solved board on which a technique is the easiest way on.
 * @property {string} technique
 * @property {import('../../puzzles/common/puzzle.js').PuzzleDef} puzzle
 * @property {import('../game.js').Cells} cells
 */

/** A technique's first position is its lesson's example, and the others are for practice. */
export const POSITIONS_A_TECHNIQUE = 6;

/** A type's techniques from easy to hard, each once, at the lowest tier that lists it. */
export function techniquesOf(type) {
  const { techniques } = typeById(type);
  return unique(techniques.map(({ id }) => id)).map((id) => techniques.find((technique) => technique.id === id));
}

const notesLeftBy = (puzzle, marks) => fullNotesOn(boardOf(typeById(puzzle.type), puzzle).loadMarks(marks));

// A position is packed as which spots hold their right mark, the notes that steps have struck (0 for no notes), and the claims.
function packCells({ puzzle, cells: { marks, notes, claims } }) {
  const struck = notes.some(Boolean) ? notesLeftBy(puzzle, marks).map((all, cell) => all & ~notes[cell]) : 0;
  return [marks.map((mark) => (mark ? 1 : 0)).join(''), struck, claims.some(Boolean) ? claims : 0];
}

function unpackCells(puzzle, [written, struck, claims]) {
  const solution = typeById(puzzle.type).input.solutionMarks(puzzle);
  const marks = solution.map((mark, spot) => (written[spot] === '1' ? mark : 0));
  return {
    ...blankCells(puzzle),
    marks,
    ...(struck && { notes: notesLeftBy(puzzle, marks).map((all, cell) => all & ~struck[cell]) }),
    ...(claims && { claims }),
  };
}

/** What is packed for a type: its puzzles, which techniques may share, and each technique's positions in order. */
export function entriesOf(positions) {
  const puzzles = unique(positions.map(({ puzzle }) => JSON.stringify(entryOf(puzzle))));
  const techniques = {};
  for (const position of positions) {
    const index = puzzles.indexOf(JSON.stringify(entryOf(position.puzzle)));
    (techniques[position.technique] ??= []).push([index, ...packCells(position)]);
  }
  return { puzzles: puzzles.map((puzzle) => JSON.parse(puzzle)), techniques };
}

const packedFor = (type) => (PRACTICE[type] ? unpackBlock(PRACTICE[type]) : { techniques: {} });

export const positionCount = (type, technique) => packedFor(type).techniques[technique]?.length ?? 0;

/** @returns {Position} They go from small and plain to real size. */
export function positionOf(type, technique, number) {
  const { puzzles, techniques } = packedFor(type);
  const [index, ...cells] = techniques[technique][number];
  const puzzle = puzzleOf({ id: `practice-${type}-${index}`, type, source: 'practice' }, puzzles[index]);
  return { technique, puzzle, cells: unpackCells(puzzle, cells) };
}
