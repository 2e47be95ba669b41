/** The faults that a piece may have, from the plainest up. Each is a place in `FAULTS`, from 1. */
export const TOUCHES_TWIN = 1;
export const MAKES_BLOCK = 2;
export const ISOLATED = 3;
export const TOUCHES_KNOWN_TWIN = 4;
export const CUTS_OFF = 5;
export const CROWDS_OUT = 6;
export const CROWDS_OUT_MANY = 7;
export const SQUEEZES_OFF = 8;
export const STARTS_CHAIN = 9;
