export const LADDERS = {};
