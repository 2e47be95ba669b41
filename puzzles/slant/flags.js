import { blameClue, endingByBlanks } from '../common/flags.js';

export const flags = { blame: { 'too-few': blameClue }, ending: endingByBlanks };
