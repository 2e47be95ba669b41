import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { DifficultyPicker } from '../../components/DifficultyPicker.js';
import { Footer } from '../../components/Screen.js';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { choiceOfId, sizeOf } from '../../play/freePlay.js';
import { sizesOffered } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { openFreeGameId, openFreeGameIds, useGames } from '../../stores/index.js';
import { useLater } from '../useLater';

/** The choices of the games in progress. Home stays mounted under the puzzle, and must not render again on every move. */
export const useOpenChoices = () => useGames(useShallow(({ index }) => openFreeGameIds(index))).map(choiceOfId);

/** Gives up the open game for a new one, and asks first if it has moves. */
function NewPuzzleButton({ openId, onNew }) {
  const { t } = useTranslation();
  const { later } = useLater();
  const [isAsking, setAsking] = useState(false);
  function replace() {
    useGames.getState().abandon(openId);
    onNew();
  }
  const hasMoves = () => useGames.getState().index[openId].moves > 0;
  return (
    <>
      <Button label={t('free.new')} onPress={() => (hasMoves() ? setAsking(true) : replace())} />
      {isAsking && later && (
        <later.ConfirmSheet
          question={t('free.replaceQuestion')}
          about={t('free.replaceAbout')}
          action={t('free.new')}
          onConfirm={replace}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function SizePicker({ choice, started, onChange }) {
  const { t } = useTranslation();
  const options = sizesOffered(typeById(choice.type), choice.difficulty).map(({ name, sides }) => ({
    value: name,
    label: t(`free.sizes.${name}`),
    detail: sides.join('×'),
  }));
  const value = sizeOf(choice).name;
  return <SegmentedButtons label={t('free.size')} {...{ options, value, started, onChange }} />;
}

export function FreePlayActions({ choice, onChange, wide }) {
  const { type, difficulty } = choice;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenChoices().filter((game) => game.type === type);
  const openId = useGames(({ index }) => openFreeGameId(index, choice));
  const play = (params) => navigation.navigate('Puzzle', { source: 'free', ...choice, ...params });
  const main = { kind: 'primary', accent: typeById(type).look.accent, icon: 'play' };
  return (
    <Footer wide={wide}>
      <ButtonRow>
        <DifficultyPicker
          value={difficulty}
          started={open.map((game) => game.difficulty)}
          onChange={(picked) => onChange({ ...choice, difficulty: picked })}
        />
        <SizePicker
          choice={choice}
          started={open.filter((game) => game.difficulty === difficulty).map((game) => game.size)}
          onChange={(size) => onChange({ ...choice, size })}
        />
      </ButtonRow>
      {openId && <NewPuzzleButton openId={openId} onNew={() => play({ fresh: true })} />}
      <Button
        {...main}
        label={openId ? t('home.continue') : t('free.play', { name: t(`${type}:name`) })}
        onPress={() => play()}
      />
    </Footer>
  );
}
