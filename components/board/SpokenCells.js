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

// A row of its own lets React pause between rows for a tap.
function SpokenRow({ puzzle, row, phrasesOf, ...shared }) {
  return (
    <View role={IS_WEB ? 'row' : undefined} style={styles.row}>
      {times(puzzle.width, (column) => row * puzzle.width + column).map((cell) => (
        // As a string, the phrases of a cell that has not changed compare equal.
        <SpokenCell
          key={cell}
          id={cellId(puzzle, cell)}
          cell={cell}
          phrases={JSON.stringify(phrasesOf(cell))}
          {...shared}
        />
      ))}
    </View>
  );
}

/** A labelled view over each cell, since shapes in an SVG can be neither described nor operated. */
export const SpokenCells = memo(function SpokenCells({ view, mistakes, targets, onActivate }) {
  const { t } = useTranslation();
  const { puzzle } = view;
  const phrasesOf = phrasesOfCells(view, { mistakes, targets });
  return times(puzzle.height, (row) => <SpokenRow key={row} {...{ puzzle, row, phrasesOf, onActivate, t }} />);
});

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, cell: { flex: 1 } });
