/** Digests of each type's released levels, and of its Dailies from 2027 to 2029. Players' records refer to these puzzles. */
export const RELEASED = {
  sudoku: ['bc8a6e68825a140e', '5b64a73914bfdae7'],
  nonogram: ['1be47d3e2a1b6bf8', '4db066533eeb683f'],
  akari: ['c930062b42a26682', '6465cd230eb57df9'],
  hitori: ['0392e49a460ed530', '2c4390f8cc00b073'],
  fillomino: ['897a2af138eb30ce', '0c1e4a56a77c306f'],
  nurikabe: ['ff72f418d5318952', '0e57349430347582'],
  slitherlink: ['57a7ff501d1b2dcd', 'fc98a9f82acab691'],
  numberlink: ['d81a7796cff51bfa', 'c5331b9754e673d2'],
  shikaku: ['15bbe14b44d2438d', '5f907489e44b1496'],
  lits: ['24a6ad32b457e617', '87098bb7246b20d7'],
  hakyuu: ['abbaaefb64820e90', 'e4ef7cb136639dc6'],
  masyu: ['98f6aff84ab8f46b', '64428d6ca3935ce6'],
  slant: ['e397d7b44dabe2aa', 'f2b59b8e4501b3ae'],
  skyscrapers: ['1027b8f1de98b022', '05e6b878aebe2879'],
  kakuro: ['653412c044b5bfe1', '5bba19c5ef536408'],
};
