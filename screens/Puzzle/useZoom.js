import { useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import { placeOfCursor } from '../../play/input/hand.js';
import { isInSight, pinched, pointInCells, showing, sightOf, UNZOOMED } from '../../play/input/zoom.js';
import { grow } from '../../puzzles/common/places.js';

/** `kept` has the player's zoom by the size of the board, which may shrink under a hint and grow back after it. */
function createWindow(session, frame, kept) {
  const size = `${frame.width} ${frame.height}`;
  const zoomAt = ({ reading, result }) => (!reading && !result && kept.get(size)) || UNZOOMED;
  const store = createStore(() => ({ zoom: zoomAt(session.getState()), moving: null }));
  store.subscribe(({ zoom }) => session.getState().reading || kept.set(size, zoom));
  const { getState: get, setState: set } = store;
  const inCells = (point) => pointInCells(frame, get().zoom, point);
  const sight = () => sightOf(frame, get().zoom);
  const show = (place) => set({ zoom: showing(frame, get().zoom, grow(place, 0.5)) });
  let pinchedFrom;

  const touches = {
    ...session.strokes,
    begin: (point, other) => session.strokes.begin(inCells(point), other, sight()),
    extend: (point) => session.strokes.extend(inCells(point)),
    beginPinch: (fingers) => (pinchedFrom = fingers),
    pinch: (fingers) => set({ moving: pinched(frame, get().zoom, pinchedFrom, fingers) }),
    endPinch: () => set(({ zoom, moving }) => ({ zoom: moving ?? zoom, moving: null })),
  };

  /** An open hint and a win show the whole board. A nudge out of sight, an undo and the keys' cursor only move the window. */
  function follow(now, before) {
    const isNew = (field) => now[field] && now[field] !== before[field];
    if (now.reading !== before.reading || isNew('result')) set({ zoom: zoomAt(now) });
    if (isNew('reading') || isNew('result')) return;
    if (isNew('nudge') && !isInSight(sight(), now.nudge.area)) show(now.nudge.area);
    else if (isNew('rewritten')) show(now.rewritten.place);
    else if (now.keyed && now.hand.cursor !== before.hand.cursor) show(placeOfCursor(now.view, now.hand));
  }

  return { store, touches, follow };
}

/**
 * The window on a board. Its `store` holds the `zoom`, and the `moving` zoom of a pinch under way. `touches` stroke and
 * pinch through it.
 */
export function useZoom(session, frame) {
  const [kept] = useState(() => new Map());
  const { store, touches, follow } = useMemo(() => createWindow(session, frame, kept), [session, frame, kept]);
  useEffect(() => session.subscribe(follow), [session, follow]);
  return { store, touches };
}
