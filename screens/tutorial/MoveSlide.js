import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { announce } from '../../components/announce';
import { takeFocus } from '../../components/board/takeFocus.js';
import { IconButton } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Text } from '../../components/Text.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { wordsOf } from '../../play/hints/reading.js';
import { optionalMarksIn } from '../../play/lessons.js';
import { showEvidence, showPage, showTargets } from '../../play/practice/pointers.js';
import { withoutWrongMoves } from '../../play/practice/verdict.js';
import { useExerciseSession, useOverlay, useVerdict } from '../practice/scratch.js';
import { Prompt, ScratchBoard } from '../practice/ScratchBoard.js';
import { Palette } from '../Puzzle/Palette.js';
import { gestureMs } from './gestureAnimation.js';
import { GestureCue } from './GestureCue.js';
import { gesturePath } from './gesturePath.js';
import { useLottieView } from './lottie';

// A wrong move is taken back after this long, or at the next move, so that the board is ready for another try.
const WRONG_MS = 1500;

/** The evidence, then the move with a finger making it, and last the places left for the player. */
function framesOf({ input }, { game, reading, moves }) {
  const [page] = reading.hint.pages;
  const path = gesturePath(input, game.puzzle, moves[0]);
  return [
    { overlay: showEvidence(page), ms: 700 },
    { overlay: showPage(page), path, ms: gestureMs(path) + 1200 },
    { overlay: showTargets(page), path },
  ];
}

function takeAllBack(session) {
  session.getState().game.undoStack.forEach(() => session.undo());
}

/** How to make the next move, with the palette as it stands. */
function gestureOf(t, { input }, [[, , mark]], { keyed, other }) {
  const isChosen = !input.helperMark || other === (mark === input.helperMark);
  if (isChosen) return t(keyed ? 'tutorial.byKeys' : `app:tutorial.gestures.${input.style}`);
  const helper = t(`puzzle:palette.${input.markNames[mark]}`);
  return t(keyed ? 'tutorial.helperByKeys' : 'tutorial.helperGesture', { helper });
}

/** One move of the tutorial: shown, and then the player's to make. `buttons(nextRef)` lead on whether or not they do. */
export function MoveSlide({ exercise, header, buttons, onLeave }) {
  const { t } = useTranslation('practice');
  const LottieView = useLottieView();
  const reducedMotion = useReducedMotion();
  const session = useExerciseSession(exercise);
  const verdict = useVerdict(session, exercise);
  const keyed = useStore(session, (state) => state.keyed);
  const other = useStore(session, ({ hand }) => hand.other);
  const view = useMemo(() => session.getState().view, [session]);
  const frames = useMemo(() => framesOf(view.type, exercise), [view, exercise]);
  const [index, replay] = useTimeline(frames);
  const hasMoved = useStore(session, ({ game }) => game.undoStack.length > 0);
  const { overlay, path } = hasMoved ? frames.at(-1) : frames[index];
  const { text, spoken } = wordsOf(t, view, exercise.reading);
  const { kind, left = exercise.moves } = verdict;
  const isWhole = left.length === 0;
  const nextRef = useRef(null);

  useOverlay(session, overlay);
  useEffect(() => void announce(spoken), [spoken]);
  useEffect(() => {
    if (kind !== 'wrong') return undefined;
    const judged = session.getState().game.undoStack.length;
    const takeBack = () => session.takeBack((game) => withoutWrongMoves(game, view.board, judged));
    const timer = setTimeout(takeBack, WRONG_MS);
    return () => {
      clearTimeout(timer);
      takeBack();
    };
  }, [kind, session, view]);
  useEffect(() => {
    if (!isWhole || !session.getState().keyed) return;
    session.setState({ inGrid: false });
    takeFocus(nextRef.current);
  }, [isWhole, session]);

  function showAgain() {
    takeAllBack(session);
    replay();
  }

  const gesture = !isWhole && gestureOf(t, view.type, left, { keyed, other });
  const isShowing = !hasMoved && index < frames.length - 1;
  const said = { open: isShowing ? 'watch' : 'yourTurn', found: isWhole ? 'found' : 'foundPart' }[kind] ?? kind;
  const cue = (frame) =>
    path && !hasMoved && LottieView && !reducedMotion && <GestureCue {...{ LottieView, frame, path }} />;
  return (
    <ScratchBoard
      testID="tutorial"
      session={session}
      commands={{ undo: () => session.undo(), hint: showAgain, leave: onLeave }}
      header={{ ...header, right: <IconButton icon="replay" label={t('app:guide.replay')} onPress={showAgain} /> }}
      prompt={<Prompt kind={kind} text={t(`tutorial.${said}`, { gesture })} />}
      onBoard={cue}
      toolsRef={nextRef}
    >
      <Text testID="tutorial-text" variant="small">
        {text}
      </Text>
      {optionalMarksIn(view).map((name) => (
        <Text key={name} variant="tag" weight="regular" tone="muted">
          {t(`tutorial.marks.${name}`)}
        </Text>
      ))}
      <Palette session={session} />
      <ButtonRow>{buttons(nextRef)}</ButtonRow>
    </ScratchBoard>
  );
}
