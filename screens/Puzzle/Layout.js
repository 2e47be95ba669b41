import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TouchArea } from '../../components/board/TouchSurface.js';
import { Card } from '../../components/Card.js';
import { Page } from '../../components/Screen.js';
import { Sheet } from '../../components/Sheet.js';
import { useTapGuard } from '../../components/TapGuard.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { frameOf } from '../../play/input/frame.js';
import { useSettings } from '../../stores/index.js';
import { COLUMN_WIDTH, createStyles, scaled } from '../../theme/index.js';

export const GUTTER = 10;
const MARGIN = scaled(GUTTER);
// Android's back gesture takes the touches that start nearer the screen's sides than this.
const SIDE_MARGIN = Platform.OS === 'android' && !Platform.isTV ? 24 : MARGIN;
const GAP = 8;
const TIGHT_GAP = 4;
const SIDE_WIDTH = { least: scaled(300), most: scaled(420) };
const SIDE_HEIGHT = scaled(460);
const HINT_HEIGHT = scaled(256);
// The header, the status strip and the board's margins. With less left, a hint takes the strip's room before the board's.
const ROOM_ROUND_BOARD = scaled(132);
// A board gives up this much of its size for good, if it then need not move for a hint.
const MOST_GIVEN_UP = 0.1;
// The tallest controls, which a board that is moved down towards the middle leaves room for.
const CONTROLS_HEIGHT = scaled(300);
const DOCK_MOST_SHARE = 0.48;
// A board of this many cells across would fill the window, so that a tiny one is not blown up.
const FEWEST_CELLS_ACROSS = 5;

function useFrame(puzzle, width, height) {
  const window = useWindowDimensions();
  const largestCell = Math.min(window.width, window.height) / FEWEST_CELLS_ACROSS;
  return useMemo(() => frameOf(puzzle, { width, height, largestCell }), [puzzle, width, height, largestCell]);
}

/** The hint's sheet is never taller than the dock under the board, and the board shrinks if that is too low. */
function Tall({ puzzle, header, status, board, controls, hint, onCloseHint, room }) {
  const { t } = useTranslation('puzzle');
  const { bottom } = useSafeAreaInsets();
  const [boardHeight, setBoardHeight] = useState(Infinity);
  const [dockHeight, setDockHeight] = useState(0);
  const maxHeight = Math.floor(room.height * DOCK_MOST_SHARE);
  const textScale = useTextScale();
  const hintHeight = Math.min(HINT_HEIGHT * textScale, maxHeight);
  const width = room.width - 2 * SIDE_MARGIN;
  const overHint = room.height - hintHeight - ROOM_ROUND_BOARD;
  const isCramped = overHint < (1 - MOST_GIVEN_UP) * useFrame(puzzle, width, Infinity).height;
  const fullHeight = isCramped ? Infinity : overHint;
  const fullSize = useFrame(puzzle, width, fullHeight);
  const frame = useFrame(puzzle, width, boardHeight < fullSize.height - 1 ? boardHeight : fullHeight);
  const spare = Math.max(0, room.height - fullSize.height - (ROOM_ROUND_BOARD + CONTROLS_HEIGHT) * textScale);
  // The room that the controls had, so that the board stays as it is under a hint.
  const keptHeight = Math.min(Math.max(dockHeight, hintHeight), maxHeight);
  const sheetHeight = Math.min(Math.max(dockHeight, hintHeight), hintHeight * 1.25);
  const hidesStatus = Boolean(hint) && isCramped;
  // A board that moves puts another cell under the finger.
  useTapGuard(`${frame.cell} ${hidesStatus}`);
  return (
    <>
      <View style={styles.column}>
        {header}
        {!hidesStatus && status}
      </View>
      <View
        onLayout={({ nativeEvent }) => setBoardHeight(Math.round(nativeEvent.layout.height))}
        style={[
          styles.boardRoom,
          room.isShort && styles.tightBoard,
          { height: fullSize.height + 2 * Math.floor(spare / 3) },
        ]}
      >
        {board(frame)}
      </View>
      <View
        onLayout={({ nativeEvent }) => setDockHeight(Math.floor(nativeEvent.layout.height))}
        style={[styles.dock, hint && { minHeight: isCramped ? hintHeight : keptHeight }]}
      >
        {!hint && (
          <ScrollView
            style={{ maxHeight }}
            contentContainerStyle={[styles.column, styles.controls, room.isShort && styles.tight]}
          >
            {controls}
          </ScrollView>
        )}
      </View>
      {hint && (
        <Sheet
          modal={false}
          label={t('hint.label')}
          height={sheetHeight + bottom}
          contentStyle={[styles.hint, { height: sheetHeight + bottom, paddingBottom: bottom + MARGIN }]}
          onClose={onCloseHint}
        >
          {hint}
        </Sheet>
      )}
    </>
  );
}

/** A wide window's board `frame`, and the width and `margins` in the window of what goes beside it. */
export function useSideBySide(puzzle) {
  const room = useRoom();
  const { left, right } = useSafeAreaInsets();
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const height = room.height - 2 * MARGIN;
  const sideWidth = Math.min(Math.max(room.width - height - 4 * MARGIN, SIDE_WIDTH.least), SIDE_WIDTH.most);
  const frame = useFrame(puzzle, room.width - sideWidth - 2 * (MARGIN + SIDE_MARGIN), height);
  const outer = (room.width - sideWidth - frame.width) / 2 - 2 * MARGIN;
  const gaps = [outer + frame.width + 2 * MARGIN, outer];
  const [before, after] = leftHanded ? gaps.reverse() : gaps;
  const margins = room.isWide ? { marginLeft: left + before, marginRight: right + after } : undefined;
  return { frame, sideWidth, margins, leftHanded };
}

function Wide({ puzzle, header, status, board, controls, hint, room }) {
  const { t } = useTranslation('puzzle');
  const { frame, sideWidth, leftHanded } = useSideBySide(puzzle);
  const sideHeight = Math.min(room.height, SIDE_HEIGHT * useTextScale());
  return (
    <View style={[styles.wide, leftHanded && styles.mirrored]}>
      {board(frame)}
      <View style={[styles.side, room.isLow && styles.tightSide, { width: sideWidth, height: sideHeight }]}>
        {header}
        {!(hint && room.isLow) && status}
        <View style={styles.fill}>
          {hint ? (
            <Card role="dialog" aria-label={t('hint.label')} style={[styles.fill, styles.hint]}>
              {hint}
            </Card>
          ) : (
            <ScrollView contentContainerStyle={[styles.sideControls, room.isShort && styles.tight]}>
              {controls}
            </ScrollView>
          )}
        </View>
      </View>
    </View>
  );
}

/** Places the parts of the screen: the controls under the board, or beside it in a wide window. `board` takes the Frame. */
export function Layout({ testID = 'puzzle', onTouch, children, ...parts }) {
  const room = useRoom();
  const Arrangement = room.isWide ? Wide : Tall;
  const noticeTouch = () => {
    onTouch();
    return false;
  };
  return (
    <Page testID={testID} onStartShouldSetResponderCapture={noticeTouch}>
      <TouchArea>
        <Arrangement {...parts} room={room} />
      </TouchArea>
      {children}
    </Page>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
  boardRoom: { flexShrink: 1, marginVertical: GAP, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  dock: { flexGrow: 1, justifyContent: 'center' },
  controls: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingTop: 4, paddingBottom: GUTTER },
  hint: { gap: 4, paddingTop: 4, paddingHorizontal: 14, paddingBottom: GUTTER },
  tight: { gap: TIGHT_GAP, paddingTop: 0, paddingBottom: TIGHT_GAP },
  tightBoard: { marginVertical: TIGHT_GAP },
  tightSide: { paddingBottom: 0 },
  wide: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 * GUTTER },
  mirrored: { flexDirection: 'row-reverse' },
  side: { gap: 4, paddingBottom: GUTTER },
  sideControls: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingVertical: 4 },
});
