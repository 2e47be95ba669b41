import { expo } from './expo.js';

expo(['start', ...process.argv.slice(2)]);
