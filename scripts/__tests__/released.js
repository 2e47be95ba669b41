/** Digests of each type's released levels, and of its Dailies from 2027 to 2029. Players' records refer to these puzzles. */
export const RELEASED = {
  sudoku: ['3b962027af81d684', 'ec36e9a24cfc5fa0'],
  nonogram: ['0cc2d381952e8eed', 'cf8275ccf10f1e88'],
  akari: ['f545e4d5b2c31537', '479dce5a78a74640'],
  hitori: ['8958048103a122e8', '6b0bdcfb42a29ed6'],
  fillomino: ['f983996d50ead589', 'c8ae491549f7c379'],
  nurikabe: ['b934b0b8502d1e83', '7c5b5f79ae271244'],
  slitherlink: ['b8f4d0e7aae66b6f', 'fc98a9f82acab691'],
  numberlink: ['3c92b22dc4d64ba1', '9e7b7c8a59c28538'],
  shikaku: ['775f48a0db657cea', '37a4e32fda244dd4'],
  lits: ['4edfe391c5032315', 'c7e914e758facc2e'],
  hakyuu: ['8579267be280a348', '042e18537e5631b4'],
  masyu: ['5a2a018619b69b52', '64428d6ca3935ce6'],
  slant: ['6fbe27bfe709df33', '42bdd1a4aa5e2dc5'],
  skyscrapers: ['033c02f2124dff92', '05e6b878aebe2879'],
  kakuro: ['53cc04184622a18d', '7566cd81b3601aa0'],
};

/** The same for the levels of each other course. */
export const RELEASED_COURSES = { pictures: '6e3d86398b28a134' };
