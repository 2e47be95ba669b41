import { centreOf } from '../../puzzles/common/places.js';
import { typeById } from '../../puzzles/index.js';

const countClues = (part) =>
  part === null
    ? 0
    : typeof part === 'object'
      ? Object.values(part).reduce((total, inner) => total + countClues(inner), 0)
      : 1;

/** The least of a solution's eight turned and mirrored images, with values numbered as they appear. */
export function shapeOf(puzzle) {
  const { input } = typeById(puzzle.type);
  const pieces = input.solutionMarks(puzzle).flatMap((mark, spot) => {
    return mark === 0 ? [] : [{ mark, centre: centreOf(input.placeOfSpot(puzzle, spot, mark)) }];
  });
  const images = [0, 1, 2, 3, 4, 5, 6, 7].map((turn) => {
    const moved = pieces.map(({ mark, centre: [x, y] }) => {
      const flipped = [turn & 1 ? puzzle.width - x : x, turn & 2 ? puzzle.height - y : y];
      const [across, down] = turn & 4 ? flipped.reverse() : flipped;
      return { mark, position: 2 * down * 1000 + 2 * across };
    });
    moved.sort((a, b) => a.position - b.position);
    const labels = [...new Set(moved.map(({ mark }) => mark))];
    return moved.map(({ mark, position }) => `${position}:${labels.indexOf(mark)}`).join();
  });
  return images.sort()[0];
}

/**
 * The same for a puzzle and any turned, mirrored or relabelled copy of it. Unrelated tiny puzzles may share one too, which only
 * costs a candidate.
 */
export const fingerprintOf = (puzzle) => `${puzzle.type} ${countClues(puzzle.givens)} ${shapeOf(puzzle)}`;
