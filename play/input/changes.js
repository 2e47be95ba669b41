import { placeRound } from '../../puzzles/common/places.js';
import { gridOfView } from './styles/common.js';

const differences = (before, after) => before.flatMap((value, index) => (value === after[index] ? [] : [index]));

// These have one entry a cell.
const PENCILS = ['notes', 'walls', 'claims', 'tints'];

/** Where two views of a game differ: the `place` round the marks that changed, or else the pencils, and the first such `spot`. */
export function changeBetween(before, after) {
  const { type, puzzle } = after;
  const marked = differences(before.marks, after.marks);
  const spots = marked.length > 0 ? marked : PENCILS.flatMap((layer) => differences(before[layer], after[layer]));
  if (spots.length === 0) return null;
  const placeOfMark = (spot) => type.input.placeOfSpot(puzzle, spot, before.marks[spot] || after.marks[spot]);
  return { spot: spots[0], place: placeRound(spots.map(marked.length > 0 ? placeOfMark : gridOfView(after).placeOf)) };
}
