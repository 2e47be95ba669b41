import { randomInt } from 'node:crypto';

const words = (text) => text.split(' ');
const MOODS = words('Amber Brisk Calm Clever Coral Deft Gentle Jade Keen Lucid Merry Misty Nimble Patient Quiet Sunny');
const ANIMALS = words('Badger Crane Dolphin Finch Fox Gecko Hare Heron Ibex Koala Lynx Marten Otter Owl Puffin Wren');
const pick = (list) => list[randomInt(list.length)];

/** The name that a group goes by on the leaderboards. */
export const randomAlias = () => `${pick(MOODS)} ${pick(ANIMALS)} ${randomInt(100, 1000)}`;
