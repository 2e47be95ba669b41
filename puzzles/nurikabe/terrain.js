import { NO, YES } from '../../engine/board.js';

export const SEA = YES;
export const LAND = NO;
