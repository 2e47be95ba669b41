import * as later from './later.js';

/** The exports of later.js, which a phone has at once. */
export const useLater = () => ({ later });
