/** Layers, from the bottom up. TINT is for selection and hint washes, and OVERLAY for outlines. */
export const GROUND = 0;
export const TINT = 1;
export const SHADE = 2;
export const GRID = 3;
export const MARK = 4;
export const CLUE = 5;
export const OVERLAY = 6;

/**
 * @typedef {object} Paint How to draw. Colours are names of the theme's `board` tokens, and lengths are in cells.
 * @property {number} layer
 * @property {string} [fill]
 * @property {string} [stroke]
 * @property {number} [width] Of the stroke. It is rounded to whole pixels, and is never less than one.
 * @property {boolean} [square] Square ends and corners instead of round ones.
 * @property {number} [dash]
 * @property {number} [opacity]
 * @property {number} [size] Of text.
 * @property {'regular' | 'bold'} [weight]
 */

const tenths = (number) => Math.round(number * 10) / 10;
// Inter's digits are 0.73 em high, so this drop of the baseline centres them.
export const BASELINE_DROP = 0.364;

/** Collects a drawing, given in cells, as plain data in pixels. Shapes of one paint merge into one path. */
export class Sketch {
  /** `left` and `top` are the pixels before the grid's corner. */
  constructor(cell, left = 0, top = 0) {
    this.cell = cell;
    this.left = left;
    this.top = top;
    this.paths = new Map();
    this.texts = new Map();
    this.lastPaint = null;
    this.lastPath = null;
  }

  /** Another sketch that starts from what this one holds. */
  copy() {
    const copy = new Sketch(this.cell, this.left, this.top);
    this.paths.forEach((path, key) => copy.paths.set(key, { ...path }));
    copy.texts = new Map(this.texts);
    return copy;
  }

  pathOf(paint) {
    // Shapes mostly come in runs of one paint.
    if (paint === this.lastPaint) return this.lastPath;
    const { layer, fill, stroke, width, square, dash, opacity } = paint;
    const key = `${layer}|${fill}|${stroke}|${width}|${square}|${dash}|${opacity}`;
    let path = this.paths.get(key);
    if (!path) {
      const strokeWidth = stroke ? Math.max(1, Math.round((width ?? 0) * this.cell)) : 0;
      path = { key, layer, d: '', fill, stroke, strokeWidth, square, dash: dash && tenths(dash * this.cell), opacity };
      this.paths.set(key, path);
    }
    this.lastPaint = paint;
    this.lastPath = path;
    return path;
  }

  /** A stroke of odd width is moved half a pixel, so that it covers whole ones. */
  point(x, y, path) {
    const shift = (path.strokeWidth % 2) / 2;
    return `${tenths(this.left + x * this.cell + shift)} ${tenths(this.top + y * this.cell + shift)}`;
  }

  line(x1, y1, x2, y2, paint) {
    const path = this.pathOf(paint);
    path.d += `M${this.point(x1, y1, path)}L${this.point(x2, y2, path)}`;
  }

  /** `points` are `[x, y]` pairs. */
  polyline(points, paint, closed = false) {
    const path = this.pathOf(paint);
    path.d += `M${points.map(([x, y]) => this.point(x, y, path)).join('L')}${closed ? 'Z' : ''}`;
  }

  rect(x, y, w, h, paint, radius = 0) {
    const path = this.pathOf(paint);
    const r = tenths(Math.min(radius, w / 2, h / 2) * this.cell);
    const across = tenths(w * this.cell - 2 * r);
    const down = tenths(h * this.cell - 2 * r);
    const corner = (dx, dy) => (r ? `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}` : '');
    path.d += `M${this.point(x + r / this.cell, y, path)}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`;
    path.d += `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
  }

  circle(x, y, radius, paint) {
    const path = this.pathOf(paint);
    const r = tenths(radius * this.cell);
    path.d += `M${this.point(x - radius, y, path)}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;
  }

  cross(x, y, reach, paint) {
    this.line(x - reach, y - reach, x + reach, y + reach, paint);
    this.line(x - reach, y + reach, x + reach, y - reach, paint);
  }

  /** Centred on the point. */
  text(x, y, text, { layer, fill, size, weight = 'regular', opacity }) {
    const key = `${layer}|${x}|${y}|${size}`;
    const fontSize = tenths(size * this.cell);
    const across = tenths(this.left + x * this.cell);
    const down = tenths(this.top + y * this.cell + fontSize * BASELINE_DROP);
    this.texts.set(key, { key, layer, text: String(text), x: across, y: down, fontSize, weight, fill, opacity });
  }

  /** Paths (with `d`) and texts (with `text`), bottom first. In a layer, texts lie over paths. Keys are stable between drawings. */
  shapes() {
    const layers = [];
    for (const shape of [...this.paths.values(), ...this.texts.values()]) {
      if (!layers[shape.layer]) layers[shape.layer] = [];
      layers[shape.layer].push(shape);
    }
    return layers.flat();
  }
}
