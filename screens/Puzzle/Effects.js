import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ClosingRing, Glow, Wave } from '../../components/board/effects.js';
import { placesInFocus } from '../../play/hints/reading.js';
import { boxInWindow } from '../../play/input/zoom.js';
import { placeRound } from '../../puzzles/common/places.js';
import { useTheme } from '../../theme/index.js';

/** What moves over the board: the nudge's glow, the ring that closes on a hint's target or an undo, and the wave of a win. */
export function Effects({ session, frame, zoom }) {
  const { accents } = useTheme();
  const [nudge, reading, rewritten, isSolved] = useStore(
    session,
    useShallow((state) => [state.nudge, state.reading, state.rewritten, state.result !== null]),
  );
  const { type, puzzle, board } = session.getState().view;
  const targets = reading ? placesInFocus(board, reading) : [];
  // The glow stays mounted once it has shown, to fade out where it was.
  const [glowed, setGlowed] = useState(nudge);
  if (nudge && nudge !== glowed) setGlowed(nudge);
  // Each undo rings once, and not again when the board comes back from a pause.
  const [rung, setRung] = useState({ rewritten, count: 0 });
  if (rewritten !== rung.rewritten) setRung({ rewritten, count: rung.count + 1 });
  const whole = boxInWindow(frame, zoom, { x: 0, y: 0, w: puzzle.width, h: puzzle.height });
  return (
    <>
      {glowed && <Glow boxes={glowed.places.map((place) => boxInWindow(frame, zoom, place))} isOn={nudge !== null} />}
      {targets.length > 0 && (
        <ClosingRing key={`${reading.page} ${reading.part}`} box={boxInWindow(frame, zoom, placeRound(targets))} />
      )}
      {rung.count > 0 && (
        <ClosingRing key={rung.count} testID="rewritten" box={boxInWindow(frame, zoom, rewritten.place)} />
      )}
      {isSolved && <Wave box={whole} color={accents[type.look.accent]} />}
    </>
  );
}
