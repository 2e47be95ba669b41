/** Runs sliced work to its end. */
export function finish(slices) {
  let slice = slices.next();
  while (!slice.done) slice = slices.next();
  return slice.value;
}
