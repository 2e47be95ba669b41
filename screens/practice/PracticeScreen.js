import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Text } from '../../components/Text.js';
import { useTapGuard } from '../../components/TapGuard.js';
import { placeName, techniqueName } from '../../play/hints/words.js';
import { exerciseOf, firstToolOf } from '../../play/practice/exercise.js';
import { areaOf, showArea, showEvidence, showPage } from '../../play/practice/pointers.js';
import { positionCount, positionOf } from '../../play/practice/positions.js';
import { placeRound } from '../../puzzles/common/places.js';
import { useProgress } from '../../stores/index.js';
import { Palette } from '../Puzzle/Palette.js';
import { Remarks } from '../Puzzle/Remarks.js';
import { Tool, TOOL_ICONS, ToolRow } from '../Puzzle/Tool.js';
import { useMainFocus } from '../Puzzle/useMainFocus.js';
import { openReading, useExerciseSession, useOverlay, useVerdict } from './scratch.js';
import { Prompt, ScratchBoard } from './ScratchBoard.js';

/** What Show me adds at each press, before it opens the whole walk. */
const HELP = [
  { label: 'showMe' },
  { label: 'showMore', prompt: 'area', overlay: showArea },
  { label: 'showAll', prompt: 'evidence', overlay: showEvidence },
];

const pageOf = ({ hint, page }) => hint.pages[page];

function taskOf(t, { input }, exercise) {
  const { reading } = exercise;
  const tool = firstToolOf(exercise);
  if (reading.page < reading.hint.pages.length - 1) return t('task.sequel');
  if (!input.helperMark) return t(`task.${tool ?? 'marks'}`);
  const helper = t(`puzzle:palette.${input.markNames[input.helperMark]}`);
  return t(tool ? 'task.helperOnly' : 'task.helper', { helper });
}

function Tools({ session, commands, toolsRef, helpLabel }) {
  const { t } = useTranslation('practice');
  const offersClaims = useStore(session, ({ view, hand }) => view.claims.length > 0 && !hand.tool);
  const canUndo = useStore(session, ({ game }) => game.undoStack.length > 0);
  const undo = (
    <Tool testID="undo" icon="undo" label={t('puzzle:tools.undo')} disabled={!canUndo} onPress={commands.undo} />
  );
  return (
    <>
      {session.getState().view.type.look.remark && <Remarks session={session} />}
      <Palette session={session} />
      <ToolRow end={undo}>
        <Tool ref={toolsRef} icon="book-open-variant" label={t('lesson')} onPress={commands.guide} />
        {offersClaims && (
          <Tool icon={TOOL_ICONS.claims} label={t('tools:names.claims')} onPress={() => session.press('pencil')} />
        )}
        <Tool testID="show-me" icon="lightbulb-outline" label={helpLabel} onPress={commands.hint} />
      </ToolRow>
    </>
  );
}

function Found({ session, commands, toolsRef, about, isLast }) {
  const { t } = useTranslation('practice');
  const next = useMainFocus(session);
  useEffect(() => session.setState({ inGrid: false }), [session]);
  return (
    <>
      <Text variant="caption" tone="muted" center>
        {about}
      </Text>
      <ButtonRow>
        <Button ref={toolsRef} label={t('showWhy')} onPress={commands.hint} />
        <Button ref={next} kind="primary" label={t(isLast ? 'app:common.done' : 'next')} onPress={commands.next} />
      </ButtonRow>
    </>
  );
}

function Position({ type, technique, number, total, navigation }) {
  const { t } = useTranslation('practice');
  const exercise = useMemo(() => exerciseOf(positionOf(type, technique, number)), [type, technique, number]);
  const session = useExerciseSession(exercise);
  const latest = useVerdict(session, exercise);
  const [help, setHelp] = useState(0);
  const [isAided, setAided] = useState(false);
  // What was found stays found, whatever the finger does next.
  const [found, setFound] = useState(null);
  if (!found && latest.kind === 'found') setFound({ ...latest, isAided });
  if (!isAided && latest.kind === 'wrong') setAided(true);
  const verdict = found ?? latest;
  const wrongReading = verdict.kind === 'wrong' && verdict.reading;
  const toolsRef = useRef(null);
  const page = pageOf(exercise.reading);
  const isLast = number === total;

  const overlay = useMemo(
    () => (found ? showPage(pageOf(found.reading())) : HELP[help].overlay?.(page)),
    [found, help, page],
  );
  useOverlay(session, overlay);
  useTapGuard(Boolean(found));
  useEffect(() => void (wrongReading && openReading(session, wrongReading())), [session, wrongReading]);
  useEffect(() => {
    if (found && !found.isAided) useProgress.getState().markFound(type, technique);
  }, [found, type, technique]);

  const learn = (id) => navigation.push('Guide', { type, technique: id });
  const commands = {
    undo: () => session.undo(),
    redo: () => session.redo(),
    hint() {
      setAided(true);
      if (verdict.reading || help === HELP.length - 1) openReading(session, verdict.reading?.() ?? exercise.reading);
      else setHelp(help + 1);
    },
    guide: () => learn(technique),
    learn,
    leave: () => navigation.goBack(),
    next: () => (isLast ? navigation.goBack() : navigation.setParams({ number: number + 1 })),
  };

  function wordsOfPrompt() {
    const { view } = session.getState();
    if (found?.isAided) return { text: t(isLast ? 'verdict.foundAidedLast' : 'verdict.foundAided') };
    const isHelpNewer = verdict.kind === 'open' || (verdict.kind === 'other' && help > 0);
    if (!isHelpNewer) return { text: t(`verdict.${verdict.kind}`) };
    if (help === 0) return { text: taskOf(t, view.type, exercise) };
    const place = placeName(t, view.puzzle, placeRound(areaOf(view.board, page)));
    return { text: t(HELP[help].prompt), spoken: `${t(HELP[help].prompt)}\n${t('areaSpoken', { place })}` };
  }

  const another = () => navigation.setParams({ number: (number % total) + 1 });
  const header = {
    title: techniqueName(t, type, technique),
    subtitle: t('subtitle', { number, total }),
    right: <IconButton icon="skip-next" label={t('another')} onPress={another} />,
  };
  const parts = { session, commands, toolsRef };
  return (
    <ScratchBoard
      testID="practice"
      header={header}
      prompt={<Prompt kind={verdict.kind} {...wordsOfPrompt()} />}
      {...parts}
    >
      {found ? (
        <Found {...parts} isLast={isLast} about={t(`${type}:techniques.${technique}.about`)} />
      ) : (
        <Tools {...parts} helpLabel={t(wrongReading ? 'showWhy' : HELP[help].label)} />
      )}
    </ScratchBoard>
  );
}

/** A technique's positions, one after another. Number 0 is the lesson's own example. */
export function PracticeScreen({ route, navigation }) {
  const { type, technique, number = 1 } = route.params;
  const total = positionCount(type, technique) - 1;
  return <Position key={`${technique} ${number}`} {...{ type, technique, number, total, navigation }} />;
}
