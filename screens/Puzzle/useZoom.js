import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { placeOfNode } from '../../play/input/hand.js';
import { pinched, pinnedOf, pointInCells, showing, UNZOOMED } from '../../play/input/zoom.js';
import { grow } from '../../puzzles/common/places.js';

function createWindow(session, frame) {
  const { pinsClues } = session.getState().view.type.look;
  const store = createStore(() => UNZOOMED);
  const { getState: zoom } = store;
  const setZoom = (next) => store.setState(next, true);
  const pinned = () => pinnedOf(frame, zoom(), pinsClues);
  let pinchStart;

  const touches = {
    ...session.strokes,
    begin(point, other) {
      const inCells = pointInCells(frame, zoom(), point, pinned());
      if (inCells) session.strokes.begin(inCells, other);
    },
    extend: (point) => session.strokes.extend(pointInCells(frame, zoom(), point)),
    beginPinch: (fingers) => (pinchStart = [zoom(), fingers]),
    pinch: (fingers) => setZoom(pinched(frame, ...pinchStart, fingers, pinsClues)),
  };

  /** A hint, a nudge and a win show the whole board, and the window follows the keys' cursor. */
  function follow(now, before) {
    if (['reading', 'nudge', 'result'].some((field) => now[field] && !before[field])) setZoom(UNZOOMED);
    else if (now.keyed && now.hand.cursor !== before.hand.cursor)
      setZoom(showing(frame, zoom(), grow(placeOfNode(now.view, now.hand.cursor), 0.5), pinned()));
  }

  return { store, touches, follow, pinned };
}

/** The window on a board: its zoom, the margins pinned in it, and the `touches` that stroke and pinch through it. */
export function useZoom(session, frame) {
  const { store, touches, follow, pinned } = useMemo(() => createWindow(session, frame), [session, frame]);
  useEffect(() => session.subscribe(follow), [session, follow]);
  return { zoom: useStore(store), pinned: pinned(), touches };
}
