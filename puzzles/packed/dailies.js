export const DAILIES = {};
