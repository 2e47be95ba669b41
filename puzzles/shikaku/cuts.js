/** @typedef {{x: number, y: number, w: number, h: number, cell: number}} Piece A planted rectangle, and the cell of its number. */

const LARGEST_AREA = [15, 21, 24, 24, 24];
// How often a piece is chosen, by its area. Middling blocks have the most shapes, and so make the hardest boards.
const STRIP_WEIGHTS = { 2: 4, 3: 20, 4: 7, 5: 11, 6: 2, 7: 3 };
const BLOCK_WEIGHTS = { 4: 48, 6: 42, 8: 18, 9: 36, 10: 8, 12: 8, 15: 14 };
const LARGE_BLOCK_WEIGHT = 2;

const weightOf = (w, h) =>
  w === 1 || h === 1 ? (STRIP_WEIGHTS[w * h] ?? 0) : (BLOCK_WEIGHTS[w * h] ?? LARGE_BLOCK_WEIGHT);

/** Cuts the board into rectangles from the top left on, or gives null where a single cell is left over. */
function cutFromTop(width, height, { random, tier }) {
  const filledTo = new Int32Array(width);
  const pieces = [];
  const largest = Math.min(LARGEST_AREA[tier - 1], Math.max(6, (width * height) >> 2));
  for (;;) {
    let x = 0;
    for (let column = 1; column < width; column++) if (filledTo[column] < filledTo[x]) x = column;
    const y = filledTo[x];
    if (y === height) return pieces;
    let gap = 1;
    while (x + gap < width && filledTo[x + gap] === y) gap++;
    const piece = { x, y, w: 0, h: 0, cell: 0 };
    let total = 0;
    for (let w = 1; w <= gap; w++) {
      for (let h = 1; y + h <= height && w * h <= largest; h++) {
        if (y + 1 === height && gap - w === 1) continue;
        // Pieces that end level with a neighbour or leave one row over tend to make dull, ambiguous boards.
        const isAwkward = y + h + 1 === height || (y + h < height && x > 0 && filledTo[x - 1] === y + h);
        // Narrow gaps take only upright pieces, so lying ones are favoured where they fit.
        const weight = weightOf(w, h) * (isAwkward ? 1 : 5) * (w > h ? 2 : 1);
        total += weight;
        if (weight === 0 || random.below(total) >= weight) continue;
        piece.w = w;
        piece.h = h;
      }
    }
    if (total === 0) return null;
    filledTo.fill(y + piece.h, x, x + piece.w);
    pieces.push(piece);
  }
}

/** Cutting from the top leaves upright strips, and leftovers at the far sides, so the cut is turned and mirrored at random. */
export function cutUp(job) {
  const { random } = job;
  const { width, height } = job.board;
  const isTurned = random.chance(50);
  const cut = isTurned ? cutFromTop(height, width, job) : cutFromTop(width, height, job);
  if (cut === null) return null;
  const pieces = isTurned ? cut.map(({ x, y, w, h }) => ({ x: y, y: x, w: h, h: w, cell: 0 })) : cut;
  if (random.chance(50)) for (const piece of pieces) piece.x = width - piece.x - piece.w;
  if (random.chance(50)) for (const piece of pieces) piece.y = height - piece.y - piece.h;
  for (const piece of pieces) piece.cell = piece.y * width + piece.x;
  return pieces;
}

/** The pairs of pieces that together make a rectangle. No other pair's space can be cut in a second way. */
export function flushPairs(pieces) {
  const pairs = [];
  for (let i = 0; i < pieces.length; i++) {
    const a = pieces[i];
    for (let j = 0; j < pieces.length; j++) {
      const b = pieces[j];
      if (a.y === b.y ? a.h === b.h && a.x + a.w === b.x : a.x === b.x && a.w === b.w && a.y + a.h === b.y)
        pairs.push([a, b]);
    }
  }
  return pairs;
}

/** Whether the numbers of a flush pair also suit another cut, which would be a second solution. */
export function canRecut({ columnOf, rowOf }, pair) {
  const first = pair[0];
  const second = pair[1];
  const across = second.x + second.w - first.x;
  const down = second.y + second.h - first.y;
  const area = first.w * first.h;
  // The first number could take the near end of the pair's span, or the far end.
  const takesEnd = (along, start, span, length, isPlanted) => {
    const own = along[first.cell] - start;
    const other = along[second.cell] - start;
    return (!isPlanted && own < length && other >= length) || (own >= span - length && other < span - length);
  };
  return (
    (area % down === 0 && takesEnd(columnOf, first.x, across, area / down, first.h === down)) ||
    (area % across === 0 && takesEnd(rowOf, first.y, down, area / across, first.w === across))
  );
}
