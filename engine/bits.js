export function bitCount(mask) {
  let bits = mask - ((mask >>> 1) & 0x55555555);
  bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
  return Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export const lowestBitIndex = (mask) => 31 - Math.clz32(mask & -mask);

export const highestBitIndex = (mask) => 31 - Math.clz32(mask);

/** The indexes of the set bits, rising. Allocates, so it is for explanations and not for hot loops. */
export function bitIndexes(mask) {
  const indexes = [];
  for (let rest = mask; rest !== 0; rest &= rest - 1) indexes.push(lowestBitIndex(rest));
  return indexes;
}
