import { memo, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { KEY_FACES } from '../../components/board/Picker.js';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { useTapGuard } from '../../components/TapGuard.js';
import { digitOf } from '../../play/input/actions.js';
import { usedUpDigits } from '../../play/input/styles/digits.js';
import { styleOf } from '../../play/input/styles/index.js';
import { useSettings } from '../../stores/index.js';
import { DOUBLE_TAP_MS } from './strokes.js';
import { Tool, ToolRow } from './Tool.js';
import { ToolInHand } from './ToolInHand.js';

const MOST_DIGITS_IN_ONE_ROW = 6;
const ICONS = {
  shade: 'square',
  bulb: 'lightbulb',
  dot: 'circle-medium',
  circle: 'circle-outline',
  cross: 'close',
  line: 'vector-polyline',
  falling: 'arrow-bottom-right',
  rising: 'arrow-top-right',
  rectangle: 'vector-rectangle',
  erase: 'eraser',
};

function MarkChoice({ session }) {
  const { t } = useTranslation('puzzle');
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const other = useStore(session, ({ hand }) => hand.other);
  const names = Object.values(session.getState().view.type.input.markNames ?? ['rectangle', 'erase']);
  const options = names.map((name, index) => ({ value: index === 1, label: t(`palette.${name}`), icon: ICONS[name] }));
  return (
    <SegmentedButtons
      label={t('palette.label')}
      options={leftHanded ? options.reverse() : options}
      value={other}
      onChange={(value) => value !== other && session.press('tool')}
    />
  );
}

const PadKey = memo(function PadKey({ session, action, usedUp, on, span, t }) {
  const digit = digitOf(action);
  // With two thumbs, a key writes in the cell that was touched before it, whichever thumb lifts first.
  const aimed = useRef(undefined);
  const last = useRef(null);
  // A digit pressed again at once, with nothing done in between, is a bounce. It would undo the first press.
  function onPress() {
    const { view, hand } = session.getState();
    const isRepeat = last.current?.view === view && last.current.hand === hand;
    if (digit !== null && isRepeat && performance.now() - last.current.at < DOUBLE_TAP_MS) return;
    session.press(action, { cursor: aimed.current, fromPad: true });
    last.current = { ...session.getState(), at: performance.now() };
  }
  const pressing = {
    onTouchStart: () => (aimed.current = session.aim()),
    onTouchEnd: () => (aimed.current = undefined),
    onPress,
  };
  if (digit === null) {
    const { icon, text, label } = KEY_FACES[action];
    return <Tool {...{ icon, text, on, span, ...pressing }} label={t(label)} spoken={t(label)} />;
  }
  return (
    <Tool
      testID={`key-${digit}`}
      text={String(digit)}
      spoken={usedUp ? t('palette.usedUp', { digit }) : undefined}
      dim={usedUp}
      on={on}
      {...pressing}
      onLongPress={() => session.press(action, { cursor: aimed.current, fromPad: true, shift: true })}
    />
  );
});

function Pad({ session }) {
  const { t } = useTranslation('puzzle');
  const { view } = session.getState();
  const notesOn = useStore(session, ({ hand }) => hand.other);
  const held = useStore(session, ({ hand }) => hand.digit);
  const usedUp = useStore(session, (state) => usedUpDigits(state.view).join(''));
  const actions = useMemo(
    () =>
      styleOf(view)
        .choices(view)
        .map(({ action }) => action),
    [view],
  );
  const keyOf = (action, span) => (
    <PadKey
      key={action}
      {...{ session, action, span, t }}
      usedUp={usedUp.includes(digitOf(action))}
      on={action === 'tool' ? notesOn : action === `digit${held}` || undefined}
    />
  );
  const digits = actions.filter((action) => digitOf(action) !== null).map((action) => keyOf(action));
  const extra = keyOf(actions.find((action) => action === 'tool' || action === 'other'));
  // A pad with +10 has no place for Notes until they are on, and then they take half of Erase.
  const notes = notesOn && actions.includes('other') && keyOf('tool');
  const half = Math.ceil(digits.length / 2);
  return digits.length <= MOST_DIGITS_IN_ONE_ROW ? (
    <>
      <ToolRow>{digits}</ToolRow>
      <ToolRow end={extra}>{keyOf('erase')}</ToolRow>
    </>
  ) : (
    <>
      <ToolRow end={extra}>{digits.slice(0, half)}</ToolRow>
      <ToolRow end={keyOf('erase', notes ? 1 : 1 + (digits.length % 2))}>
        {digits.slice(half)}
        {notes}
      </ToolRow>
    </>
  );
}

/** The choices of the tool in hand, or the pad of a style that writes numbers, or else the choice of what a tap paints. */
export function Palette({ session }) {
  const tool = useStore(session, ({ hand }) => hand.tool);
  useTapGuard(tool);
  if (tool) return <ToolInHand session={session} tool={tool} />;
  return styleOf(session.getState().view).selects ? <Pad session={session} /> : <MarkChoice session={session} />;
}
