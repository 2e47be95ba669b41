import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { LinkRow } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Tile, TileGroup } from '../../components/Tile.js';
import { TypeIcon } from '../../components/TypeIcon.js';
import { choiceOfId, FIRST_CHOICE } from '../../play/freePlay.js';
import { TYPE_IDS } from '../../puzzles/index.js';
import { openFreeGameId, openFreeGameIds, openOwnGameIds, useGames } from '../../stores/index.js';
import { useOpenChoices } from './FreePlayActions.js';

/** The picked type, difficulty and size, which start at the game last left open. */
export const useFreePlayChoice = () =>
  useState(() => openFreeGameIds(useGames.getState().index).map(choiceOfId)[0] ?? FIRST_CHOICE);

const TypeTile = memo(function TypeTile({ type, label, chosen, isStarted, onChange }) {
  const { t } = useTranslation();
  return (
    <Tile
      label={label}
      aria-label={isStarted ? t('free.started', { name: label }) : label}
      badge={isStarted && 'play'}
      chosen={chosen}
      onPress={() => onChange((choice) => ({ ...choice, type }))}
    >
      <TypeIcon type={type} size={48} />
    </Tile>
  );
});

/** Linked devices can each have started a game of one choice. Continue opens the latest, and these are the rest. */
const earlierIds = ({ index }) =>
  openFreeGameIds(index).filter((id) => index[id].moves > 0 && id !== openFreeGameId(index, choiceOfId(id)));

function EarlierGame({ id }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { type, difficulty, size } = choiceOfId(id);
  return (
    <LinkRow
      testID="earlier-game"
      icon="play"
      label={t('free.earlier', { name: t(`${type}:name`), difficulty: t(`difficulty.${difficulty}`) })}
      detail={t('free.earlierAbout')}
      onPress={() => navigation.navigate('Puzzle', { source: 'free', type, difficulty, size, id })}
    />
  );
}

export function FreePlayTab({ choice, onChange, wide }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const open = useOpenChoices();
  const earlier = useGames(useShallow(earlierIds));
  const ownCount = useGames(({ index }) => openOwnGameIds(index).length);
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
            isStarted={open.some((game) => game.type === type)}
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
        <LinkRow
          icon="import"
          label={t('import:own.title')}
          detail={ownCount > 0 ? t('import:own.openCount', { count: ownCount }) : t('import:own.about')}
          onPress={() => navigation.navigate('OwnPuzzle')}
        />
      </Section>
    </>
  );
}
