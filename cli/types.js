import { existsSync, readdirSync } from 'node:fs';

/** Node runs every module that is imported, so going through puzzles/index.js would load all the types for the sake of one. */

const PUZZLES = new URL('../puzzles/', import.meta.url);
const moduleOf = (id) => new URL(`${id}/index.js`, PUZZLES);

export const typeIds = () => readdirSync(PUZZLES).filter((name) => existsSync(moduleOf(name)));

export const loadType = async (id) => (await import(moduleOf(id)))[id];
