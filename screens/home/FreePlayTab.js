import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button.js';
import { DifficultyPicker } from '../../components/DifficultyPicker.js';
import { LinkRow } from '../../components/Row.js';
import { Footer } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Tile, TileGroup } from '../../components/Tile.js';
import { TypeIcon } from '../../components/TypeIcon.js';
import { parsePuzzleId } from '../../play/puzzleIds.js';
import { TYPE_IDS, typeById } from '../../puzzles/index.js';
import { openFreeGameId, openGameIds, useGames } from '../../stores/index.js';
import { useLater } from '../useLater';

/** The ids of the Free Play games in progress, the latest first. A newer version may have left some of other types. */
const openIds = ({ index }) => openGameIds(index, 'free-').filter((id) => TYPE_IDS.includes(parsePuzzleId(id).type));

/** The picked `{ type, difficulty }`, which starts at the game last left open. */
export const useFreePlayChoice = () =>
  useState(() => openIds(useGames.getState()).map(parsePuzzleId)[0] ?? { type: TYPE_IDS[0], difficulty: 'easy' });

/** `openAt` is the difficulty of the type's open game, if it has one. */
const TypeTile = memo(function TypeTile({ type, label, chosen, openAt, onChange }) {
  const { t } = useTranslation();
  return (
    <Tile
      label={label}
      aria-label={openAt ? t('free.started', { name: label }) : label}
      badge={openAt && 'play'}
      chosen={chosen}
      onPress={() => onChange(({ difficulty }) => ({ type, difficulty: openAt ?? difficulty }))}
    >
      <TypeIcon type={type} size={48} />
    </Tile>
  );
});

/** Linked devices can each have started a game of one type and difficulty. Continue opens the latest, and these are the rest. */
const earlierIds = (games) =>
  openIds(games).filter((id) => {
    const { type, difficulty } = parsePuzzleId(id);
    return games.index[id].moves > 0 && id !== openFreeGameId(games.index, type, difficulty);
  });

function EarlierGame({ id }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { type, difficulty } = parsePuzzleId(id);
  return (
    <LinkRow
      testID="earlier-game"
      icon="play"
      label={t('free.earlier', { name: t(`${type}:name`), difficulty: t(`difficulty.${difficulty}`) })}
      detail={t('free.earlierAbout')}
      onPress={() => navigation.navigate('Puzzle', { source: 'free', type, difficulty, id })}
    />
  );
}

export function FreePlayTab({ choice, onChange, wide }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  // Home stays mounted under the puzzle, and must not render again on every move.
  const open = useGames(useShallow(openIds)).map(parsePuzzleId);
  const earlier = useGames(useShallow(earlierIds));
  return (
    <>
      {earlier.length > 0 && (
        <Section>
          {earlier.map((id) => (
            <EarlierGame key={id} id={id} />
          ))}
        </Section>
      )}
      <TileGroup label={t('free.type')} wide={wide} columnChoices={[8, 5, 4, 3, 2]}>
        {TYPE_IDS.map((type) => (
          <TypeTile
            key={type}
            type={type}
            label={t(`${type}:name`)}
            chosen={type === choice.type}
            openAt={open.find((game) => game.type === type)?.difficulty}
            onChange={onChange}
          />
        ))}
      </TileGroup>
      <Section>
        <LinkRow
          icon="book-open-variant"
          label={t('free.howToPlay', { name: t(`${choice.type}:name`) })}
          detail={t(`${choice.type}:tagline`)}
          onPress={() => navigation.navigate('Guide', { type: choice.type })}
        />
      </Section>
    </>
  );
}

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

export function FreePlayActions({ choice: { type, difficulty }, onChange, wide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openId = useGames(({ index }) => openFreeGameId(index, type, difficulty));
  const play = (params) => navigation.navigate('Puzzle', { source: 'free', type, difficulty, ...params });
  const main = { kind: 'primary', accent: typeById(type).look.accent, icon: 'play' };
  return (
    <Footer wide={wide}>
      <DifficultyPicker value={difficulty} onChange={(picked) => onChange({ type, difficulty: picked })} />
      {openId && <NewPuzzleButton openId={openId} onNew={() => play({ fresh: true })} />}
      <Button
        {...main}
        label={openId ? t('home.continue') : t('free.play', { name: t(`${type}:name`) })}
        onPress={() => play()}
      />
    </Footer>
  );
}
