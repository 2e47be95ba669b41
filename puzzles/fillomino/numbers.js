/** Bit 0 stays in a cell's slot until its number is written. */
export const UNWRITTEN = 1;
/** Numbers from here up share one bit of a cell's slot. */
export const LARGE = 29;

export const bitOf = (number) => 1 << (number < LARGE ? number : LARGE);
