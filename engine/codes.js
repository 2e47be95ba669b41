import { YES } from './board.js';

/**
 * A slot that takes one of up to 1,024 numbers in a single step. A code holds the number's bits and their opposites, so no
 * code lies within another. Its two lowest bits read as YES, and those of the open slot as EITHER.
 */
export const ANY_CODE = (1 << 22) - 1;

export const codeOf = (number) => YES | (number << 2) | ((~number & 1023) << 12);

export const numberOfCode = (code) => (code >> 2) & 1023;
