import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ClosingRing, Glow, Wave } from '../../components/board/effects.js';
import { placesInFocus } from '../../play/hints/reading.js';
import { boxInWindow } from '../../play/input/zoom.js';
import { grow } from '../../puzzles/common/places.js';
import { useTheme } from '../../theme/index.js';

function placeRound(places) {
  const [x, y] = ['x', 'y'].map((axis) => Math.min(...places.map((place) => place[axis])));
  const [right, bottom] = [(p) => p.x + p.w, (p) => p.y + p.h].map((end) => Math.max(...places.map(end)));
  const place = { x, y, w: right - x, h: bottom - y };
  return place.w * place.h === 0 ? grow(place, 0.15) : place;
}

/** What moves over the board: the nudge's glow, the ring that closes on a hint's target, and the wave of a win. */
export function Effects({ session, frame, zoom }) {
  const { accents } = useTheme();
  const [nudge, reading, isSolved] = useStore(
    session,
    useShallow((state) => [state.nudge, state.reading, state.result !== null]),
  );
  const { type, puzzle, board } = session.getState().view;
  const targets = reading ? placesInFocus(board, reading) : [];
  // The glow stays mounted once it has shown, to fade out where it was.
  const [glowed, setGlowed] = useState(nudge);
  if (nudge && nudge !== glowed) setGlowed(nudge);
  const whole = boxInWindow(frame, zoom, { x: 0, y: 0, w: puzzle.width, h: puzzle.height });
  return (
    <>
      {glowed && <Glow box={boxInWindow(frame, zoom, glowed)} isOn={nudge !== null} />}
      {targets.length > 0 && (
        <ClosingRing key={`${reading.page} ${reading.part}`} box={boxInWindow(frame, zoom, placeRound(targets))} />
      )}
      {isSolved && <Wave box={whole} color={accents[type.look.accent]} />}
    </>
  );
}
