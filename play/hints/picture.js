import { caseUpTo } from '../../engine/walk.js';
import { drawBadge } from '../../puzzles/common/hintMarks.js';
import { drawPlace, uniquePlaces } from '../../puzzles/common/places.js';
import { MARK, TINT } from '../../puzzles/common/sketch.js';
import { evidenceOf } from '../flags/mistakes.js';
import { drawBroken, drawOutlined } from '../flags/picture.js';

const AREA = { layer: TINT, fill: 'evidenceTint' };
// Outlines pass under the clues, which must stay readable.
const EVIDENCE = { layer: MARK, stroke: 'evidence', width: 0.03 };
const TARGET_TINT = { layer: TINT, fill: 'hintTint' };
const TARGET = { layer: MARK, stroke: 'hint', width: 0.06, dash: 0.13, square: true };

const WRONG_TINT = { layer: TINT, fill: 'errorTint' };
const WRONG = { ...TARGET, stroke: 'error' };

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
  const places = step.isQuiet ? [] : uniquePlaces(evidenceOf(view.board, step));
  for (const place of [...step.area, ...places]) drawPlace(sketch, place, AREA, 0);
  const { focus = step.premises.map(([slot]) => slot), clues } = step;
  const outlined = step.isQuiet ? [] : evidenceOf(view.board, { premises: focus.map((slot) => [slot]), clues });
  for (const place of uniquePlaces(outlined)) {
    view.type.look.backOutline?.(sketch, view, place);
    drawPlace(sketch, place, EVIDENCE);
  }
  const isShown = ([slot]) => focus.includes(slot) && !drawnElsewhere.some(([other]) => other === slot);
  const premises = step.premises.filter(isShown);
  drawFacts(sketch, view, premises, UNMARKED);
}

/** A dead end with a `focus` lies in its area, and its premises only show why. */
function placesOfClash(board, stop) {
  const places = evidenceOf(board, stop);
  return stop.at ?? (places.length > 0 && !stop.focus ? places : stop.area);
}

const factsOfStop = (page, stop) => (stop.kind === 'agree' && stop.facts.length === 0 ? page.conclusions : stop.facts);

/** The places that a stop of a page's walk is about. */
export const placesOfStop = (board, page, stop) =>
  uniquePlaces(
    stop.kind === 'clash'
      ? placesOfClash(board, stop)
      : (stop.at ?? factsOfStop(page, stop).map(([slot]) => board.placeOfSlot(slot))),
  );

export function drawTargets(sketch, places) {
  for (const place of places) drawOutlined(sketch, place, TARGET_TINT, TARGET);
}

/** One stop alone: its own evidence, over what its case has forced so far. */
function drawStop(sketch, view, page, index) {
  const stop = page.walk[index];
  const supposed = caseUpTo(page.walk, index).flatMap(({ kind, facts }) => (kind === 'given' ? [] : facts));
  const own = factsOfStop(page, stop);
  drawEvidence(sketch, view, stop, [...supposed, ...own]);
  drawFacts(sketch, view, stop.known ?? [], UNMARKED);
  drawFacts(sketch, view, supposed, SUPPOSED);
  if (stop.kind === 'agree') drawFacts(sketch, view, own, CONCLUDED);
  else if (stop.kind === 'given' || supposed.length === 0) drawFacts(sketch, view, own, UNMARKED);
  (stop.kind === 'clash' ? drawBroken : drawTargets)(sketch, placesOfStop(view.board, page, stop));
  stop.draw?.(sketch);
}

/** A what-if has no picture of its own, so its first page numbers all that it forces. */
function drawWhatIf(sketch, view, page) {
  const forced = page.walk.slice(0, -1).map(({ facts }) => facts);
  drawEvidence(sketch, view, page, forced.flat());
  drawFacts(sketch, view, forced.flat(), SUPPOSED);
  forced.forEach(([[slot]], index) => drawBadge(sketch, view.board.placeOfSlot(slot), index + 1));
  drawBroken(sketch, placesOfClash(view.board, page.walk[page.walk.length - 1]));
}

/**
 * Draws a hint page over a board: evidence tinted and thinly outlined, unmarked premises faint, and the target dashed.
 * With `part`, it draws that stop of the page's walk instead.
 */
export function drawPage(sketch, view, page, part) {
  if (part !== undefined) return drawStop(sketch, view, page, part);
  if (page.isWhatIf) drawWhatIf(sketch, view, page);
  else {
    drawEvidence(sketch, view, page, page.conclusions);
    page.draw?.(sketch);
    drawFacts(sketch, view, page.conclusions, CONCLUDED);
  }
  if (page.target) return drawOutlined(sketch, page.target, WRONG_TINT, WRONG);
  return drawTargets(sketch, targetsOf(view.board, page));
}
