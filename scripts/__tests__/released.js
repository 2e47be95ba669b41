/** Digests of each type's released levels, and of its Dailies from 2027 to 2029. Players' records refer to these puzzles. */
export const RELEASED = {
  sudoku: ['bc8a6e68825a140e', '6152d49e4b1a1571'],
  nonogram: ['1be47d3e2a1b6bf8', '8109a0b95b1d1568'],
  akari: ['c930062b42a26682', 'a9ea7f33b8be935f'],
  hitori: ['0371516576decf0c', '3ad0bff166397f48'],
  fillomino: ['897a2af138eb30ce', '303ba55252f86a30'],
  nurikabe: ['ff72f418d5318952', '8eae5a62b139d0a8'],
  slitherlink: ['57a7ff501d1b2dcd', '33bde29345304e93'],
  numberlink: ['d81a7796cff51bfa', '9ac3f0188fb78537'],
  shikaku: ['15bbe14b44d2438d', 'd6c2d3e466750140'],
  lits: ['2a76342cca2f5c2c', '661b8b6616201d6a'],
  hakyuu: ['abbaaefb64820e90', '21cb43a00f6da694'],
  masyu: ['a15c389605fd879d', '5657689ad8678f4a'],
  slant: ['a32114e42103ee42', 'bd06ec78bc0f3a9a'],
  skyscrapers: ['bb8f25a6ec0779c4', '7335f3d5944850b4'],
  kakuro: ['653412c044b5bfe1', 'd84ba703482b5396'],
};
