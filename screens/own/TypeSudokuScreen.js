import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { times } from '../../engine/lists.js';
import { newGame } from '../../play/game.js';
import { SIDE, sudokuOfCells } from '../../play/import/sudokuText.js';
import { useOwnDraft } from '../../stores/index.js';
import { useTheme } from '../../theme/index.js';
import { useScratchSession } from '../practice/scratch.js';
import { Prompt, ScratchBoard } from '../practice/ScratchBoard.js';
import { mistakeSentence } from '../Puzzle/commentary.js';
import { Palette } from '../Puzzle/Palette.js';
import { Tool, ToolRow } from '../Puzzle/Tool.js';
import { useCheck } from './useCheck.js';

/** A Sudoku with no clues, whose marks are the clues typed so far. */
function gameOfDigits(digits) {
  const blank = sudokuOfCells(times(SIDE * SIDE, () => 0));
  const game = newGame({ ...blank, id: 'typed', solution: blank.givens });
  return { ...game, cells: { ...game.cells, marks: game.cells.marks.map((_, cell) => digits[cell] ?? 0) } };
}

function Status({ session, isChecking, problem }) {
  const { t } = useTranslation('import');
  const mistakes = useStore(session, (state) => state.mistakes);
  const count = useStore(session, ({ view }) => view.marks.filter(Boolean).length);
  const hasNotes = useStore(session, ({ view, hand }) => hand.other || view.notes.some(Boolean));
  if (isChecking) return <Prompt text={t('own.checking')} />;
  if (problem) return <Prompt kind="wrong" text={problem} />;
  // The board itself speaks each digit and each flag.
  const spoken = t('typing.prompt');
  if (mistakes.length > 0)
    return <Prompt kind="wrong" text={mistakeSentence(t, session.getState(), mistakes)} spoken={spoken} />;
  if (hasNotes) return <Prompt text={t('typing.notes')} />;
  return <Prompt text={count === 0 ? spoken : t('typing.count', { count })} spoken={spoken} />;
}

export function TypeSudokuScreen({ navigation }) {
  const { t } = useTranslation('import');
  const { colors } = useTheme();
  const [game] = useState(() => gameOfDigits(useOwnDraft.getState().digits));
  const session = useScratchSession(game);
  const canUndo = useStore(session, (state) => state.game.undoStack.length > 0);
  const toolsRef = useRef(null);
  const { isChecking, problem, check, stop } = useCheck((params) => {
    useOwnDraft.getState().change({ digits: [] });
    navigation.replace('Puzzle', params);
  });

  useEffect(
    () =>
      session.subscribe(({ view }, before) => {
        if (view === before.view) return;
        stop();
        useOwnDraft.getState().change({ digits: view.marks });
      }),
    [session, stop],
  );

  const commands = { undo: () => session.undo(), redo: () => session.redo(), leave: () => navigation.goBack() };
  const play = (
    <Tool
      testID="check"
      icon="play"
      span={2}
      tint={colors.primary}
      label={t('own.play')}
      onPress={() => check(() => sudokuOfCells(session.getState().view.marks))}
    />
  );
  return (
    <ScratchBoard
      testID="type-sudoku"
      header={{ title: t('typing.title') }}
      prompt={<Status {...{ session, isChecking, problem }} />}
      {...{ session, commands, toolsRef }}
    >
      <Palette session={session} />
      <ToolRow end={play}>
        <Tool ref={toolsRef} icon="restart" label={t('own.clear')} onPress={() => session.restart()} />
        <Tool testID="undo" icon="undo" label={t('puzzle:tools.undo')} disabled={!canUndo} onPress={commands.undo} />
      </ToolRow>
    </ScratchBoard>
  );
}
