export const PRACTICE = {};
