import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Drawing } from '../../components/board/Drawing.js';
import { Picker } from '../../components/board/Picker.js';
import { TouchSurface } from '../../components/board/TouchSurface.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { gridOfView } from '../../play/input/styles/common.js';
import { boxInWindow } from '../../play/input/zoom.js';
import { createStyles } from '../../theme/index.js';
import { Effects } from './Effects.js';
import { Grid } from './Grid.js';
import { createPicture } from './picture.js';
import { useMainFocus } from './useMainFocus.js';
import { useZoom } from './useZoom.js';

function LiveDrawing({ session, frame, zoomStore }) {
  const picture = useMemo(() => createPicture(frame), [frame]);
  return <Drawing shapes={useStore(session, picture.select)} frame={frame} {...useStore(zoomStore)} />;
}

function OpenPicker({ session, frame, zoom }) {
  const hand = useStore(session, (state) => state.hand.picker && state.hand);
  const view = useStore(session, (state) => state.hand.picker && state.view);
  if (!hand) return null;
  const box = boxInWindow(frame, zoom, gridOfView(view).placeOf(hand.picker.cell));
  return <Picker {...{ view, hand, frame, box }} onChoose={session.choose} />;
}

/** Each layer follows the session by itself, so that a move renders nothing but the shapes. */
function LiveBoard({ session, frame, zoomStore, touches }) {
  const { width, height } = session.getState().game.puzzle;
  const zoom = useStore(zoomStore, (state) => state.zoom);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, zoom.scale > 1 && styles.clipped]}>
        <LiveDrawing {...{ session, frame, zoomStore }} />
        <Grid session={session} box={boxInWindow(frame, zoom, { x: 0, y: 0, w: width, h: height })} />
        <Effects {...{ session, frame, zoom }} />
        <TouchSurface board={touches} />
      </View>
      <OpenPicker {...{ session, frame, zoom }} />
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

/** The board in play, or a cover in its place while paused. Children lie over it. */
export function Board({ session, frame, children }) {
  const paused = useStore(session, (state) => state.paused);
  const { store: zoomStore, touches } = useZoom(session, frame);
  return (
    <View style={{ width: frame.width, height: frame.height }}>
      {paused ? <Cover session={session} /> : <LiveBoard {...{ session, frame, zoomStore, touches }} />}
      {children}
    </View>
  );
}

const styles = createStyles({
  clipped: { overflow: 'hidden' },
  cover: { alignItems: 'center', justifyContent: 'center', gap: 12 },
});
