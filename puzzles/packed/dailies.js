// Built by scripts/packPuzzles.js.
export const DAILIES = {};
