import { placesFor } from '../hints/nudge.js';
import { drawPage, drawTargets, targetsOf } from '../hints/picture.js';

/** Parts of a hint page, to lie on a board that is still in play. Each is `(sketch, view) => void`. */

const BLANK_PAGE = { premises: [], clues: [], area: [], conclusions: [] };

/** Where to look, as the nudge would show it. */
export const areaOf = (board, page) => placesFor(board, page) ?? page.area;

export const showArea = (page) => (sketch, view) =>
  drawPage(sketch, view, { ...BLANK_PAGE, area: areaOf(view.board, page) });

export const showEvidence = (page) => (sketch, view) => drawPage(sketch, view, { ...page, conclusions: [] });

export const showPage = (page) => (sketch, view) => drawPage(sketch, view, page);

/** The evidence and the places to mark, without their marks. */
export const showTargets = (page) => (sketch, view) => {
  showEvidence(page)(sketch, view);
  drawTargets(sketch, targetsOf(view.board, page));
};
