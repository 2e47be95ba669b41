import { translator } from '../../../cli/translator.js';
import { toRows } from '../../../engine/lists.js';
import { generate } from '../../../puzzles/common/puzzle.js';
import { typeById } from '../../../puzzles/index.js';
import { newGame } from '../../game.js';
import { mistakesOf, viewOf } from '../../judge.js';
import { playWithNotes } from '../../notes.js';
import { newHand, press } from '../hand.js';
import { phrasesOfCells, spoken } from '../speech.js';
import { beginStroke, extendStroke, outcomeOfStroke } from '../stroke.js';

export const t = translator('en', {
  saveMissing: true,
  missingKeyHandler(languages, namespace, key) {
    throw new Error(`No string ${namespace}:${key}`);
  },
});

export const generated = (type, difficulty = 'easy') => generate(typeById(type), { difficulty, seed: 'input' });

/** A generated puzzle's size, with no clues but those given by cell. */
export function bare(type, clues = {}) {
  const puzzle = generated(type);
  const cells = toRows(puzzle.width, puzzle.height, (cell) => clues[cell] ?? null);
  return { ...puzzle, givens: { ...puzzle.givens, cells } };
}

/** Plays a puzzle through the input modules, with no screen. */
export class Player {
  constructor(puzzle) {
    this.set(newGame(puzzle));
    this.hand = newHand(this.view);
    this.gestures = [];
  }

  set(game) {
    this.game = game;
    this.view = viewOf(game.puzzle, game.cells);
  }

  carryOut(outcome) {
    this.hand = { ...this.hand, ...outcome?.hand };
    this.set(outcome?.change?.(this.game) ?? playWithNotes(this.game, this.view.board, outcome?.edits ?? []));
    return this;
  }

  stroke(points, other = false, sight = undefined) {
    this.gestures.push({ points });
    const [first, ...rest] = points.map(([x, y]) => ({ x, y }));
    const begun = beginStroke(this.view, first, other, sight, this.hand);
    const stroke = begun && rest.reduce((sofar, point) => extendStroke(this.view, sofar, point), begun);
    return this.carryOut(stroke && outcomeOfStroke(this.view, stroke));
  }

  /** Actions between spaces, with ^ for Shift. */
  keys(actions, how) {
    for (const action of actions.split(' '))
      this.carryOut(press(this.view, this.hand, action.replace('^', ''), { shift: action[0] === '^', ...how }));
    return this;
  }

  /** A key on the screen. */
  pad(action) {
    this.gestures.push({ action, view: this.view, hand: this.hand });
    return this.keys(action, { fromPad: true });
  }

  /** The marks by spot. */
  get marks() {
    return Object.fromEntries(Object.entries(this.view.marks).filter(([, mark]) => mark !== 0));
  }

  label(cell) {
    return spoken(t, phrasesOfCells(this.view, { mistakes: mistakesOf(this.view) })(cell));
  }
}
