import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Drawing } from '../../components/board/Drawing.js';
import { ClosingRing, Glow, Wave } from '../../components/board/effects.js';
import { GridFocus } from '../../components/board/GridFocus';
import { Picker } from '../../components/board/Picker.js';
import { cellId, SpokenCells } from '../../components/board/SpokenCells.js';
import { takeFocus } from '../../components/board/takeFocus.js';
import { TouchSurface } from '../../components/board/TouchSurface.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FIRST_FOCUS, isFocusVisible } from '../../components/focus';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { drawBroken, drawPage } from '../../play/hints/picture.js';
import { placesInFocus } from '../../play/hints/reading.js';
import { sketchIn } from '../../play/input/frame.js';
import { cellOfNode } from '../../play/input/hand.js';
import { drawCursor, drawSelection, drawSpan } from '../../play/input/picture.js';
import { gridOfView } from '../../play/input/styles/common.js';
import { styleOf } from '../../play/input/styles/index.js';
import { boxInWindow } from '../../play/input/zoom.js';
import { grow } from '../../puzzles/common/places.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { staysInGrid } from './useKeys.js';
import { useMainFocus } from './useMainFocus.js';
import { useZoom } from './useZoom.js';

function shapesOf(frame, { view, draft, mistakes, hand, keyed, inGrid, reading, result }) {
  const sketch = sketchIn(frame);
  const shown = draft?.view ?? view;
  view.type.look.draw(sketch, shown);
  if (result) return sketch.shapes();
  if (reading) drawPage(sketch, shown, reading.hint.pages[reading.page], reading.part);
  else {
    const { selects } = styleOf(view);
    const span = draft?.span ?? (hand.anchor !== null && [hand.anchor, hand.cursor]);
    if (selects) drawSelection(sketch, shown, hand.cursor);
    drawBroken(
      sketch,
      mistakes.flatMap(({ places }) => places),
    );
    if (span) drawSpan(sketch, view, ...span);
    if (selects || (keyed && (inGrid || hand.picker))) drawCursor(sketch, view, hand);
  }
  return sketch.shapes();
}

function placeRound(places) {
  const [x, y] = ['x', 'y'].map((axis) => Math.min(...places.map((place) => place[axis])));
  const [right, bottom] = [(p) => p.x + p.w, (p) => p.y + p.h].map((end) => Math.max(...places.map(end)));
  const place = { x, y, w: right - x, h: bottom - y };
  return place.w * place.h === 0 ? grow(place, 0.15) : place;
}

const Effects = memo(function Effects({ session, frame, zoom, targets }) {
  const { accents } = useTheme();
  const [nudge, reading, isSolved] = useStore(
    session,
    useShallow((state) => [state.nudge, state.reading, state.result !== null]),
  );
  const { type, puzzle } = session.getState().view;
  // The glow stays mounted once it has shown, to fade out where it was.
  const [glowed, setGlowed] = useState(nudge);
  if (nudge && nudge !== glowed) setGlowed(nudge);
  const whole = boxInWindow(frame, zoom, { x: 0, y: 0, w: puzzle.width, h: puzzle.height });
  return (
    <>
      {glowed && <Glow box={boxInWindow(frame, zoom, glowed)} isOn={nudge !== null} />}
      {reading && targets?.length > 0 && (
        <ClosingRing key={`${reading.page} ${reading.part}`} box={boxInWindow(frame, zoom, placeRound(targets))} />
      )}
      {isSolved && <Wave box={whole} color={accents[type.look.accent]} />}
    </>
  );
});

const DRAWN = ['view', 'draft', 'mistakes', 'hand', 'keyed', 'inGrid', 'reading', 'result'];
const pickDrawn = (state) => Object.fromEntries(DRAWN.map((field) => [field, state[field]]));

function LiveBoard({ session, frame }) {
  const { t } = useTranslation('puzzle');
  const state = useStore(session, useShallow(pickDrawn));
  const { view, mistakes, hand, keyed, inGrid, reading } = state;
  const { puzzle } = view;
  const { zoom, pinned, touches } = useZoom(session, frame);
  const shapes = useMemo(() => shapesOf(frame, state), [frame, state]);
  const targets = useMemo(() => (reading ? placesInFocus(view.board, reading) : undefined), [view, reading]);
  const label = useMemo(
    () => t('board', { name: t(`${puzzle.type}:name`), width: puzzle.width, height: puzzle.height }),
    [t, puzzle],
  );

  const gridRef = useRef(null);
  const holdsFocus = keyed && inGrid && !hand.picker;
  useEffect(() => {
    if (holdsFocus && (Platform.OS === 'web' || Platform.isTV)) takeFocus(gridRef.current);
  }, [holdsFocus, hand.cursor]);

  const inWindow = (place) => boxInWindow(frame, zoom, place);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, zoom.scale > 1 && styles.clipped]}>
        <Drawing {...{ shapes, frame, zoom, pinned }} />
        <GridFocus
          ref={gridRef}
          label={label}
          cursor={hand.cursor}
          activeId={keyed ? cellId(puzzle, cellOfNode(view, hand.cursor)) : undefined}
          canMove={(direction) => staysInGrid(state, direction)}
          onFocus={() => session.setState({ inGrid: true, keyed: keyed || isFocusVisible() })}
          onBlur={() => !session.getState().hand.picker && session.setState({ inGrid: false })}
          style={[styles.grid, inWindow({ x: 0, y: 0, w: puzzle.width, h: puzzle.height })]}
        >
          <SpokenCells {...{ view, mistakes, targets }} onActivate={session.activate} />
        </GridFocus>
        <Effects {...{ session, frame, zoom, targets }} />
        <TouchSurface board={touches} />
      </View>
      {hand.picker && (
        <Picker
          {...{ view, hand, frame }}
          box={inWindow(gridOfView(view).placeOf(hand.picker.cell))}
          onChoose={session.choose}
        />
      )}
    </>
  );
}

function Cover({ session }) {
  const { t } = useTranslation('puzzle');
  const ref = useMainFocus(session);
  return (
    <Card testID="paused" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Icon name="pause-circle-outline" size={44} tone="muted" />
      <Text role="heading" variant="title" maxScale={1.4}>
        {t('status.paused')}
      </Text>
      <Button
        ref={ref}
        {...FIRST_FOCUS}
        kind="primary"
        icon="play"
        label={t('tools.resume')}
        onPress={() => session.setPaused(false)}
      />
    </Card>
  );
}

/** The board in play, or a cover in its place while paused. */
export function Board({ session, frame }) {
  const paused = useStore(session, (state) => state.paused);
  return (
    <View style={{ width: frame.width, height: frame.height }}>
      {paused ? <Cover session={session} /> : <LiveBoard session={session} frame={frame} />}
    </View>
  );
}

const styles = createStyles({
  clipped: { overflow: 'hidden' },
  grid: { position: 'absolute' },
  cover: { alignItems: 'center', justifyContent: 'center', gap: 12 },
});
