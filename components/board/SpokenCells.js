import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { times } from '../../engine/lists.js';
import { phrasesOfCells, spoken } from '../../play/input/speech.js';

const IS_WEB = Platform.OS === 'web';
const ACTIVATE = [{ name: 'activate' }];

export const cellId = (puzzle, cell) => `${puzzle.id}-cell-${cell}`;

const SpokenCell = memo(function SpokenCell({ id, cell, phrases, onActivate, t }) {
  const activate = () => onActivate(cell);
  const behaviour = IS_WEB
    ? { role: 'gridcell', onClick: activate }
    : {
        role: 'button',
        accessible: true,
        focusable: false,
        // VoiceOver's double tap, and then TalkBack's.
        onAccessibilityTap: activate,
        accessibilityActions: ACTIVATE,
        onAccessibilityAction: activate,
      };
  return <View id={id} aria-label={spoken(t, JSON.parse(phrases))} style={styles.cell} {...behaviour} />;
});

// A move renders only the rows that it changed, and React can pause between them for a tap.
const SpokenRow = memo(function SpokenRow({ puzzle, row, phrases, ...shared }) {
  return (
    <View role={IS_WEB ? 'row' : undefined} style={styles.row}>
      {JSON.parse(phrases).map((ofCell, column) => {
        const cell = row * puzzle.width + column;
        return (
          <SpokenCell key={cell} id={cellId(puzzle, cell)} cell={cell} phrases={JSON.stringify(ofCell)} {...shared} />
        );
      })}
    </View>
  );
});

/** A labelled view over each cell, since shapes in an SVG can be neither described nor operated. */
export const SpokenCells = memo(function SpokenCells({ view, mistakes, targets, onActivate }) {
  const { t } = useTranslation();
  const { puzzle } = view;
  const phrasesOf = phrasesOfCells(view, { mistakes, targets });
  return times(puzzle.height, (row) => {
    // As a string, phrases that have not changed compare equal.
    const phrases = JSON.stringify(times(puzzle.width, (column) => phrasesOf(row * puzzle.width + column)));
    return <SpokenRow key={row} {...{ puzzle, row, phrases, onActivate, t }} />;
  });
});

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, cell: { flex: 1 } });
