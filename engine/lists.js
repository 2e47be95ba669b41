export function times(count, make) {
  const items = [];
  for (let i = 0; i < count; i++) items.push(make(i));
  return items;
}

/** 0 to count - 1. */
export const range = (count) => times(count, (i) => i);

/** Rows of `valueAt(index)`, for indexes in reading order. */
export const toRows = (width, height, valueAt) => times(height, (y) => times(width, (x) => valueAt(y * width + x)));

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The Hermes that the tests run has no `at`. */
export const lastOf = (items) => items[items.length - 1];

export const unique = (items) => [...new Set(items)];

/** The first item with the lowest cost. */
export function cheapest(items, costOf) {
  let best;
  let lowest = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < lowest) [best, lowest] = [item, cost];
  }
  return best;
}

/** The first item with the highest value. */
export const greatest = (items, valueOf) => cheapest(items, (item) => -valueOf(item));

/** Leaves out each item in turn that the rest can do without. */
export function fewestOf(items, suffice) {
  return items.reduce((kept, item) => {
    const others = kept.filter((other) => other !== item);
    return suffice(others) ? others : kept;
  }, items);
}

/** Remembers what `build(width, height)` gave for each size. */
export function perSize(build) {
  const built = new Map();
  return (width, height) => {
    const key = width * 1000 + height;
    if (!built.has(key)) built.set(key, build(width, height));
    return built.get(key);
  };
}
