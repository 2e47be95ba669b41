/** Union-find in a plain Int32Array, so that a board can snapshot it. A root holds minus the size of its group. */
export const separateAll = (parents) => parents.fill(-1);

export function rootOf(parents, item) {
  let root = item;
  while (parents[root] >= 0) root = parents[root];
  return root;
}

/** Returns the root of the joined group, or -1 if the two were already together. */
export function join(parents, first, second) {
  const a = rootOf(parents, first);
  const b = rootOf(parents, second);
  if (a === b) return -1;
  const larger = parents[a] <= parents[b] ? a : b;
  const smaller = a + b - larger;
  parents[larger] += parents[smaller];
  parents[smaller] = larger;
  return larger;
}
