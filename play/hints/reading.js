import { times } from '../../engine/lists.js';
import { uniquePlaces } from '../../puzzles/common/places.js';
import { evidenceOf } from '../judge.js';
import { targetsOf } from './picture.js';
import { placeName, stepSentence, techniqueName, walkSentences } from './words.js';

/** @typedef {{hint: import('./hint.js').Hint, page: number, part?: number}} Reading A page of a hint, or a part of its what-if. */

const MOST_PLACES_NAMED = 2;

const partCount = ({ walk }) => (walk ? walk.chain.length + 2 : 0);

/** Every stop of a hint in order: each page, followed by the parts of its what-if. */
const stopsOf = ({ pages }) =>
  pages.flatMap((step, page) => [{ page }, ...times(partCount(step), (part) => ({ page, part }))]);

/** The stop that lies `steps` after the one being read, if there is one. */
export function stopAfter({ hint, page, part }, steps) {
  const stops = stopsOf(hint);
  return stops[stops.findIndex((stop) => stop.page === page && stop.part === part) + steps];
}

/** The places that the reader should look at. */
export function placesInFocus(board, { hint, page, part }) {
  const step = hint.pages[page];
  if (part === undefined) return targetsOf(board, step);
  const { supposition, chain, broken } = step.walk;
  const forced = [{ conclusions: [supposition] }, ...chain][part];
  return forced ? targetsOf(board, forced) : uniquePlaces([...evidenceOf(board, broken), ...broken.area]);
}

function whereSentence(t, { puzzle, board }, reading, mostNamed) {
  const { hint, page, part } = reading;
  if (part === partCount(hint.pages[page]) - 1) return t('puzzle:hint.walkEnd');
  const all = placesInFocus(board, reading).map((place) => placeName(t, puzzle, place));
  const places = (part === undefined ? all.slice(0, mostNamed) : all).join(t('puzzle:hint.placeSeparator'));
  if (part !== undefined) return t('puzzle:hint.walkStep', { number: part + 1, places });
  const count = all.length - mostNamed;
  return count > 0 ? t('puzzle:hint.whereAndMore', { places, count }) : t('puzzle:hint.where', { places });
}

/** What the panel says at a stop. `spoken` is all of it for a screen reader, with every place named. */
export function wordsOf(t, view, reading) {
  const step = reading.hint.pages[reading.page];
  const { id } = view.type;
  const name = techniqueName(t, id, step.technique);
  const text = reading.part === undefined ? stepSentence(t, id, step) : walkSentences(t, id, step)[reading.part];
  const others = step.otherWrongMarks > 0 ? t('puzzle:hint.otherWrongMarks', { count: step.otherWrongMarks }) : null;
  return {
    name,
    text,
    others,
    where: whereSentence(t, view, reading, MOST_PLACES_NAMED),
    spoken: [name, text, whereSentence(t, view, reading, Infinity), others].filter(Boolean).join('\n'),
  };
}
