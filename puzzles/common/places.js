/** Geometry of places. A cell is 1 by 1, an edge has no width or no height, and a point has neither. */
export const centreOf = ({ x, y, w, h }) => [x + w / 2, y + h / 2];

export const grow = ({ x, y, w, h }, by) => ({ x: x - by, y: y - by, w: w + 2 * by, h: h + 2 * by });

/** Sharing only a border does not count. */
export const overlap = (a, b) => a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

export const contains = (outer, inner) =>
  outer.x <= inner.x &&
  outer.y <= inner.y &&
  outer.x + outer.w >= inner.x + inner.w &&
  outer.y + outer.h >= inner.y + inner.h;

export function distanceBetween(a, b) {
  const [ax, ay] = centreOf(a);
  const [bx, by] = centreOf(b);
  return Math.abs(ax - bx) + Math.abs(ay - by);
}

export const isSamePlace = (a, b) => a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;

/** The least place that holds them all, given some width if they lie on one line. */
export function placeRound(places) {
  const [x, y] = ['x', 'y'].map((axis) => Math.min(...places.map((place) => place[axis])));
  const [right, bottom] = [(p) => p.x + p.w, (p) => p.y + p.h].map((end) => Math.max(...places.map(end)));
  const place = { x, y, w: right - x, h: bottom - y };
  return place.w * place.h === 0 ? grow(place, 0.15) : place;
}

export const uniquePlaces = (places) => [...new Map(places.map((p) => [`${p.x} ${p.y} ${p.w} ${p.h}`, p])).values()];

/** Draws a cell's inside, a capsule round an edge or a disc round a point. */
export function drawPlace(sketch, place, paint, inset = 0.06) {
  const isPoint = place.w === 0 && place.h === 0;
  const isEdge = !isPoint && (place.w === 0 || place.h === 0);
  const { x, y, w, h } = grow(place, isPoint ? 0.37 : isEdge ? 0.17 : -inset);
  const trimX = isEdge && place.w > 0 ? 0.2 : 0;
  const trimY = isEdge && place.h > 0 ? 0.2 : 0;
  sketch.rect(x + trimX, y + trimY, w - 2 * trimX, h - 2 * trimY, paint, isPoint || isEdge ? 1 : inset * 2);
}
