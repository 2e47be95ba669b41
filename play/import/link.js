import { LONGEST_SIDE, parsePuzzle } from './definition.js';
import { LinkBody } from './linkBody.js';
import { GENRES } from './linkGenres.js';
import { Refusal } from './refusal.js';

// The site's address, which its mirrors change, and then `name/[v:variant/][flags/]width/height/body`.
const LINK = /(?:(?:puzz\.link|pzv\.jp)[\w/.]{0,20}|\/p(?:\.html)?)\?(?:\w+=\w+&)*([^\s"'<>)\]&#]+)/i;
const PARTS = /^(\w+?)(?:_edit|_play)?(?:\/v:([^/]*))?(?:\/([a-z]+))?\/(\d+)\/(\d+)(?:\/([^/]*))?\/?$/i;
const LONGEST_NAME = 24;

export const hasLink = (text) => LINK.test(text) && LINK.exec(text)[1].replace(/%2f/gi, '/').includes('/');

// Chat programs escape a link's slashes and signs. A bare % is one of the format's own symbols.
const unescaped = (query) => query.replace(/%(2[bdef]|3a)/gi, decodeURIComponent);

function refuseVariants({ variants = {}, ignoredFlags = '' }, variant, flags) {
  if (variant !== undefined)
    throw new Refusal(variant ? 'variant.named' : 'variant.own', { name: variant.slice(0, LONGEST_NAME) });
  const flag = [...flags].find((letter) => !ignoredFlags.includes(letter));
  if (flag) throw new Refusal(`variant.${variants[flag] ?? 'named'}`, { name: flag });
}

/** The puzzle in a puzz.link or pzv.jp URL. Nothing is fetched. */
export function readLink(text) {
  const query = unescaped(LINK.exec(text)[1]);
  const [, name = query.split('/')[0], variant, flags = '', columns, rows, written = ''] = PARTS.exec(query) ?? [];
  const type = Object.keys(GENRES).find((id) => [id, ...(GENRES[id].names ?? [])].includes(name.toLowerCase()));
  if (!type) throw new Refusal('link.otherType', { name: name.slice(0, LONGEST_NAME) });
  const genre = GENRES[type];
  const { read, clueLines = 0, caveat } = genre;
  refuseVariants(genre, variant, flags);
  if (!(columns > 0 && rows > 0)) throw new Refusal('link.damaged');
  const [width, height] = [Number(columns) + clueLines, Number(rows) + clueLines];
  if (Math.max(width, height) > LONGEST_SIDE) throw new Refusal('tooLarge', { width, height, side: LONGEST_SIDE });
  const body = new LinkBody(written, Number(columns), Number(rows));
  const givens = read(body);
  // What is left may be the full stop of a sentence.
  if (!/^[.,;!]*$/.test(written.slice(body.at))) throw new Refusal('link.damaged');
  return { ...parsePuzzle({ type, width, height, givens }), caveat };
}
