import { bitIndexes } from '../bits.js';
import { unique } from '../lists.js';
import { agree, follow, suppose } from '../walk.js';
import { maskOf } from './board.js';
import { confinement, drawingOf, targetsOf, whyOnly } from './evidence.js';
import { KIND_NAMES } from './layout.js';

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Why two cells cannot hold the same digit, as a key. */
function clashBetween(board, cell, other) {
  const unit = board.sharedUnit(cell, other, -1);
  return cell === other ? 'cell' : unit < 0 ? 'near' : KIND_NAMES[board.units[unit].kind];
}

/** Makes the stops of a pending step whose every case strikes the same candidates. The sentences call `cells` by letter. */
export class Cases {
  constructor(board, cells) {
    this.board = board;
    this.letters = unique(cells).map((cell, i) => [cell, LETTERS[i] ?? String(i + 1)]);
  }

  letterOf(cell) {
    return this.letters.find(([lettered]) => lettered === cell)[1];
  }

  /** A stop that letters only the cells that it speaks of. */
  stop(make, key, named, { values, pattern, ...fields }) {
    const letters = this.letters.filter(([cell]) => named.includes(cell));
    const draw = drawingOf(this.board, { ...pattern, letters });
    return make(key, { ...fields, values: { type: this.board.type.id, ...values }, draw });
  }

  /** Begins a case in which the spot is true. */
  suppose([cell, digit]) {
    const values = { from: this.letterOf(cell), digit };
    return this.stop(suppose, 'suppose', [cell], { values, facts: [[cell, 1 << digit]] });
  }

  /** What a true spot strikes: one stop for each way in which it clashes with the step's targets. */
  strike([from, digit]) {
    const { board } = this;
    const all = targetsOf(board).map((target) => ({ ...target, kept: 0 }));
    const clashOf = ({ cell }) => clashBetween(board, from, cell);
    return unique(all.map(clashOf)).map((clash) => {
      const targets = all.filter((target) => clashOf(target) === clash);
      const struck = bitIndexes(targets[0].struck);
      const arrows = clash === 'cell' ? [] : targets.map(({ cell }) => [from, cell]);
      return this.stop(follow, `strike.${clash}`, [from], {
        values: { clash, from: this.letterOf(from), digit, struck, count: targets.length },
        at: targets.map(({ cell }) => board.placeOfSlot(cell)),
        pattern: { targets, arrows, supposed: [[from, digit]] },
      });
    });
  }

  /** As `suppose` and then `strike`, in one stop fewer. */
  supposeStriking(spot) {
    const [first, ...others] = this.strike(spot);
    return [{ ...first, kind: 'suppose', key: 'supposeStriking', facts: [[spot[0], 1 << spot[1]]] }, ...others];
  }

  /** The last stop: one of `spots` is true, and each strikes the same. */
  agree(key, spots, values) {
    const targets = targetsOf(this.board).map((target) => ({ ...target, kept: 0 }));
    const arrows = spots
      .flatMap(([from]) => targets.map(({ cell }) => [from, cell]))
      .filter(([from, to]) => from !== to);
    const named = spots.map(([cell]) => cell);
    return this.stop(agree, key, named, {
      values,
      pattern: { targets, spots, ends: spots, arrows: targets.length === 1 ? arrows : [] },
    });
  }

  /** Begins a case in which the forcing's barred spot is false. */
  deny(forcing) {
    return this.forcingStop(suppose, 'deny', forcing, forcing.barred[0], {});
  }

  /** A true spot bars another, which leaves one choice. */
  force([from, held], forcing) {
    const clash = clashBetween(this.board, from, forcing.barred[0]);
    return this.forcingStop(follow, 'force', forcing, from, { clash, from: this.letterOf(from), held });
  }

  /** The evidence that `forced` is all that is left, and the key of the sentence that says so. */
  whyForced(cell, digit, [to, next], unit) {
    const { board } = this;
    if (unit !== undefined) {
      const evidence = confinement(board, unit, 1 << digit, [cell, to]);
      const kind = KIND_NAMES[board.units[unit].kind];
      return { ...evidence, values: { kind }, left: evidence.beams.length > 0 ? 'crossed' : kind };
    }
    const { key, ...why } = whyOnly(board, cell, maskOf([digit, next]));
    return { ...why, left: key };
  }

  forcingStop(make, key, { barred: [cell, digit], forced, unit }, from, values) {
    const [to, next] = forced;
    const { left, beams, sightLines, values: why, drawn = 0, ...evidence } = this.whyForced(cell, digit, forced, unit);
    const held = values.clash === 'cell' ? [[from, values.held]] : [];
    return this.stop(make, key, [from, cell, to], {
      ...evidence,
      values: {
        ...values,
        ...why,
        left,
        barred: this.letterOf(cell),
        digit,
        to: this.letterOf(to),
        next,
      },
      facts: [[to, 1 << next]],
      pattern: {
        beams,
        sightLines,
        arrows: from === cell ? [] : [[from, cell]],
        struck: [[cell, (1 << digit) | drawn]],
        supposed: [forced, ...held],
      },
    });
  }
}
