import { drawBadge } from '../../puzzles/common/hintMarks.js';
import { drawPlace, uniquePlaces } from '../../puzzles/common/places.js';
import { MARK, TINT } from '../../puzzles/common/sketch.js';
import { drawBroken, drawOutlined } from '../flags/picture.js';
import { evidenceOf } from '../judge.js';

const AREA = { layer: TINT, fill: 'evidenceTint' };
// Outlines pass under the clues, which must stay readable.
const EVIDENCE = { layer: MARK, stroke: 'evidence', width: 0.03 };
const TARGET_TINT = { layer: TINT, fill: 'hintTint' };
const TARGET = { layer: MARK, stroke: 'hint', width: 0.06, dash: 0.13, square: true };

const UNMARKED = { colour: 'evidence', opacity: 0.6, role: 'premise' };
const CONCLUDED = { colour: 'hint', opacity: 0.85, role: 'conclusion' };
const SUPPOSED = { colour: 'whatIf', opacity: 0.65, role: 'supposed' };

export const targetsOf = (board, page) =>
  page.target ? [page.target] : uniquePlaces(page.conclusions.map(([slot]) => board.placeOfSlot(slot)));

function isMarked({ board, marks, locked }, fact) {
  const mark = board.markOfFact(...fact);
  return mark !== null && (locked[mark[0]] || marks[mark[0]] === mark[1]);
}

/** Facts about one slot are drawn as one. */
function drawFacts(sketch, view, facts, style) {
  const merged = new Map();
  for (const [slot, mask] of facts) merged.set(slot, (merged.get(slot) ?? ~0) & mask);
  for (const fact of merged) if (!isMarked(view, fact)) view.type.look.drawFact(sketch, view, fact, style);
}

function drawEvidence(sketch, view, step, drawnElsewhere) {
  const places = uniquePlaces(evidenceOf(view.board, step));
  for (const place of [...step.area, ...places]) drawPlace(sketch, place, AREA, 0);
  const { focus = step.premises.map(([slot]) => slot), clues } = step;
  const outlined = evidenceOf(view.board, { premises: focus.map((slot) => [slot]), clues });
  for (const place of uniquePlaces(outlined)) {
    view.type.look.backOutline?.(sketch, view, place);
    drawPlace(sketch, place, EVIDENCE);
  }
  const isShown = ([slot]) => focus.includes(slot) && !drawnElsewhere.some(([other]) => other === slot);
  const premises = step.premises.filter(isShown);
  drawFacts(sketch, view, premises, UNMARKED);
  step.draw?.(sketch);
}

/** A forced step may conclude several things. These are the ones that the walk goes on to use. */
function usedConclusions({ chain, broken }, step) {
  const later = [...chain.slice(chain.indexOf(step) + 1), broken].flatMap(({ premises }) =>
    premises.map(([slot]) => slot),
  );
  const used = step.conclusions.filter(([slot]) => later.includes(slot));
  return used.length > 0 ? used : step.conclusions;
}

/** The parts of a walk are numbered from 0 as `walkSentences` lists them. Without `part`, all of it is shown. */
function drawWalk(sketch, view, page, part) {
  const { supposition, chain, broken } = page.walk;
  const forced = [[supposition], ...chain.map((step) => usedConclusions(page.walk, step))];
  const shown = part === undefined ? forced : forced.slice(0, part + 1);
  const focus = part === undefined ? page : [null, ...chain, broken][part];
  if (focus) drawEvidence(sketch, view, focus, shown.flat());
  drawFacts(sketch, view, shown.flat(), SUPPOSED);
  shown.forEach(([[slot]], index) => drawBadge(sketch, view.board.placeOfSlot(slot), index + 1));
  if (part === undefined || part >= forced.length) drawBroken(sketch, placesOfBroken(view.board, broken));
}

/** A dead end with a `focus` lies in its area, and its premises only show why. */
const placesOfBroken = (board, broken) => {
  const places = evidenceOf(board, broken);
  return places.length > 0 && !broken.focus ? places : broken.area;
};

/** Draws a hint page over a board: evidence tinted and thinly outlined, unmarked premises faint, and the target dashed. */
export function drawPage(sketch, view, page, part) {
  if (page.walk) drawWalk(sketch, view, page, part);
  else {
    drawEvidence(sketch, view, page, page.conclusions);
    drawFacts(sketch, view, page.conclusions, CONCLUDED);
  }
  const inFocus = page.walk?.chain[part - 1] ?? page;
  for (const place of targetsOf(view.board, inFocus)) drawOutlined(sketch, place, TARGET_TINT, TARGET);
}
