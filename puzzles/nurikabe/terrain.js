import { NO, YES } from '../../engine/board.js';

export const SEA = YES;
export const LAND = NO;

/** What `board.claim` holds for a cell that any island may take, and for one that none may. */
export const UNCLAIMED = -1;
export const BARRED = -2;
