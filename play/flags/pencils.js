import { range, unique } from '../../engine/lists.js';
import { contains, overlap, placeRound } from '../../puzzles/common/places.js';
import { wallsOf } from '../../puzzles/common/walls.js';

/** Walls and claims that break a rule. Their sentences are whole keys, since they belong to the tools. */

const flag = (technique, places, context, values = {}) => ({
  ...{ technique, key: `tools:mistakes.${technique}`, values },
  ...{ places, context, premises: [], clues: [] },
});

const wallFlags = ({ walls, board: { grid, numbers } }) =>
  wallsOf(walls, grid)
    .filter(({ cell, beyond }) => numbers[cell] > 0 && numbers[cell] === numbers[beyond])
    .map(({ cell, beyond, place }) => flag('wall', [place], [cell, beyond].map(grid.placeOf)));

/** Every rectangle of an area that lies on the board and holds a place. */
function rectanglesRound(held, area, { width, height }) {
  const widths = range(width + 1).filter((w) => area % w === 0 && area / w <= height);
  const all = widths.flatMap((w) =>
    range(width - w + 1).flatMap((x) => range(height - area / w + 1).map((y) => ({ x, y, w, h: area / w }))),
  );
  return all.filter((place) => contains(place, held));
}

function claimFlags({ claims, board }) {
  if (!claims.some(Boolean)) return [];
  const { grid, clues } = board;
  const drawn = board.playersRectangles().map(({ place }) => place);
  const ownerOf = (cell) => (board.isNumber(cell) ? cell : claims[cell] - 1);
  // A drawn rectangle hides the claims under it.
  const owned = range(grid.size)
    .map((cell) => ({ cell, owner: ownerOf(cell), place: grid.placeOf(cell) }))
    .filter(({ owner, place }) => owner >= 0 && !drawn.some((rectangle) => overlap(rectangle, place)));
  const claimed = owned.filter(({ cell, owner }) => cell !== owner);
  return unique(claimed.map(({ owner }) => owner)).flatMap((number) => {
    const places = claimed.filter(({ owner }) => owner === number).map(({ place }) => place);
    const taken = [...drawn, ...owned.filter(({ owner }) => owner !== number).map(({ place }) => place)];
    const isFree = (rectangle) => !taken.some((place) => overlap(place, rectangle));
    const fits = rectanglesRound(placeRound([grid.placeOf(number), ...places]), clues[number], grid).some(isFree);
    return fits ? [] : [flag('claim', places, [grid.placeOf(number)], { clue: clues[number] })];
  });
}

const FLAGS = { walls: wallFlags, claims: claimFlags };

/** @returns {import('./mistakes.js').Flag[]} */
export const pencilFlagsOf = (view) => view.type.input.pencils.flatMap((layer) => FLAGS[layer]?.(view) ?? []);
