import { times } from '../../engine/lists.js';
import { cellsOf, withEdits } from '../game.js';
import { viewOf } from '../judge.js';
import { placesOfStop, targetsOf } from './picture.js';
import { placeName, stepSentence, stopSentence, techniqueName } from './words.js';
import { editsOfFacts } from './writing.js';

/** @typedef {{hint: import('./hint.js').Hint, page: number, part?: number}} Reading A page of a hint, or a part of its walk. */

const MOST_PLACES_NAMED = 2;

const partCount = ({ walk }) => walk?.length ?? 0;

/** Every stop of a hint in order: each page, followed by the parts of its walk. */
const stopsOf = ({ pages }) =>
  pages.flatMap((step, page) => [{ page }, ...times(partCount(step), (part) => ({ page, part }))]);

/** The stop that lies `steps` after the one being read, if there is one. */
export function stopAfter({ hint, page, part }, steps) {
  const stops = stopsOf(hint);
  return stops[stops.findIndex((stop) => stop.page === page && stop.part === part) + steps];
}

/** The board under a page: the player's, with what the pages before it have concluded. */
export function viewUnder(view, { hint, page }) {
  const edits = editsOfFacts(
    view,
    hint.pages.slice(0, page).flatMap(({ conclusions }) => conclusions),
  );
  return edits.length === 0 ? view : viewOf(view.puzzle, withEdits(cellsOf(view), edits));
}

/** The places that the reader should look at. */
export function placesInFocus(board, { hint, page, part }) {
  const step = hint.pages[page];
  if (part === undefined) return targetsOf(board, step);
  return placesOfStop(board, step, step.walk[part]);
}

const endsInClash = ({ hint, page, part }) => hint.pages[page].walk?.[part]?.kind === 'clash';

function whereSentence(t, { puzzle, board }, reading, mostNamed) {
  const step = reading.hint.pages[reading.page];
  const isClash = endsInClash(reading);
  if (isClash && step.isWhatIf) return t('puzzle:hint.walkEnd');
  const all = placesInFocus(board, reading).map((place) => placeName(t, puzzle, place));
  if (all.length === 0) return null;
  const places = all.slice(0, mostNamed).join(t('puzzle:hint.placeSeparator'));
  const count = all.length - mostNamed;
  const key = isClash ? 'hints:clashAt' : 'puzzle:hint.where';
  return count > 0 ? t(`${key}AndMore`, { places, count }) : t(key, { places });
}

function positionOf(t, { hint: { pages }, page, part }) {
  if (part !== undefined) return t('puzzle:hint.stop', { stop: part + 1, stops: pages[page].walk.length });
  return pages.length > 1 ? t('puzzle:hint.page', { page: page + 1, pages: pages.length }) : null;
}

/** What the panel says at a stop. `spoken` is all of it for a screen reader, with every place named. */
export function wordsOf(t, view, reading) {
  const step = reading.hint.pages[reading.page];
  const { id } = view.type;
  const name = techniqueName(t, id, step.technique);
  const text = reading.part === undefined ? stepSentence(t, id, step) : stopSentence(t, id, step.walk[reading.part]);
  const others = step.otherWrongMarks > 0 ? t('puzzle:hint.otherWrongMarks', { count: step.otherWrongMarks }) : null;
  return {
    name,
    position: positionOf(t, reading),
    text,
    others,
    isClash: endsInClash(reading),
    where: whereSentence(t, view, reading, MOST_PLACES_NAMED),
    spoken: [name, text, whereSentence(t, view, reading, Infinity), others].filter(Boolean).join('\n'),
  };
}
