import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { DifficultyPicker } from '../../components/DifficultyPicker.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Header } from '../../components/Header.js';
import { Icon } from '../../components/Icon.js';
import { LinkRow } from '../../components/Row.js';
import { Column, Footer, Page } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { useColumnWidth } from '../../hooks/useColumnWidth.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { newTechniquesAt } from '../../play/bundled.js';
import { currentOf, isDone, levelsOfLadder } from '../../play/ladder.js';
import { typeById } from '../../puzzles/index.js';
import { PAGE_PADDING, createStyles, scaled } from '../../theme/index.js';
import { useUnpackedAhead } from '../useUnpackedAhead.js';
import { LevelTile, NEW_TECHNIQUE_ICON, STATE_ICONS } from './LevelTile.js';
import { usePlayInView } from './usePlayInView.js';

// Each divides a difficulty's levels into whole rows.
const COLUMN_CHOICES = [10, 6, 5, 4, 3];
const TILE_WIDTH = 52;

function PlayButton({ type, current: { level, state }, accent, onOpen }) {
  const { t } = useTranslation();
  useUnpackedAhead([{ source: 'ladder', type, level }]);
  return (
    <Button
      kind="primary"
      accent={accent}
      icon="play"
      label={t(state === 'begun' ? 'ladder.continue' : 'ladder.play', { level })}
      onPress={() => onOpen(level)}
      {...FIRST_FOCUS}
    />
  );
}

function Legend() {
  const { t } = useTranslation();
  const entries = [
    ...Object.entries(STATE_ICONS).map(([state, icon]) => [icon, t(`ladder.state.${state}`)]),
    [NEW_TECHNIQUE_ICON, t('ladder.newTechnique')],
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(([icon, label]) => (
        <View key={icon} style={styles.key}>
          <Icon name={icon} size={14} tone="muted" />
          <Text variant="caption" tone="muted" style={styles.shrink}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** What these levels bring in, each linked to its place in the guide. */
function Syllabus({ type, levels, onRead }) {
  const { t } = useTranslation();
  const rows = levels.flatMap(({ level, techniques }) =>
    techniques.map((id) => (
      <LinkRow
        key={id}
        icon={NEW_TECHNIQUE_ICON}
        label={t(`${type}:techniques.${id}.name`)}
        detail={t('ladder.firstNeeded', { level })}
        onPress={() => onRead(id)}
      />
    )),
  );
  return rows.length > 0 && <Section title={t('ladder.syllabus')}>{rows}</Section>;
}

export function LadderScreen({ navigation, route }) {
  const { type } = route.params;
  const { t } = useTranslation();
  const { accent } = typeById(type).look;
  const { records, games } = usePlayInView();
  const ladder = levelsOfLadder(type, records, games);
  const [picked, setPicked] = useState(null);
  const difficulty = picked ?? (currentOf(ladder) ?? ladder.at(-1)).difficulty;

  const levels = ladder
    .filter((level) => level.difficulty === difficulty)
    .map((level) => ({ ...level, techniques: newTechniquesAt(type, level.level) }));
  const current = currentOf(levels);

  const fitting = useColumnWidth() / (scaled(TILE_WIDTH) * (0.5 + useTextScale() / 2));
  const columns = COLUMN_CHOICES.find((count) => count <= fitting) ?? COLUMN_CHOICES.at(-1);
  // Some of what came before stays in view.
  const rowsBefore = useRoom().isLow ? 1 : 2;
  const topIndex = Math.max(0, Math.floor(levels.indexOf(current) / columns) - rowsBefore) * columns;

  const open = useCallback(
    (level) => navigation.navigate('Puzzle', { source: 'ladder', type, level }),
    [navigation, type],
  );
  const read = (technique) => navigation.navigate('Guide', { type, technique });

  return (
    <Page testID="ladder">
      <Column>
        <Header
          title={t(`${type}:name`)}
          subtitle={t('ladder.progress', { solved: ladder.filter(isDone).length, total: ladder.length })}
          right={<IconButton icon="book-open-variant" label={t('guide.title')} onPress={() => read()} />}
        />
        <DifficultyPicker tabs value={difficulty} onChange={setPicked} />
      </Column>
      <Column style={styles.grid}>
        <FlashList
          key={`${difficulty} ${columns} ${topIndex}`}
          data={levels}
          numColumns={columns}
          initialScrollIndex={topIndex || undefined}
          keyExtractor={({ level }) => String(level)}
          contentContainerStyle={styles.gridContent}
          renderItem={({ item: { level, state, techniques } }) => (
            <LevelTile level={level} state={state} teaches={techniques.length > 0} accent={accent} onOpen={open} />
          )}
          ListFooterComponent={
            <View style={styles.notes}>
              <Legend />
              <Syllabus type={type} levels={levels} onRead={read} />
            </View>
          }
        />
      </Column>
      {current && (
        <Footer>
          {current.techniques.slice(0, 1).map((id) => (
            <Button
              key={id}
              kind="link"
              icon={NEW_TECHNIQUE_ICON}
              label={t('ladder.notice', { name: t(`${type}:techniques.${id}.name`) })}
              onPress={() => read(id)}
            />
          ))}
          <PlayButton type={type} current={current} accent={accent} onOpen={open} />
        </Footer>
      )}
    </Page>
  );
}

const styles = createStyles({
  grid: { flex: 1, marginTop: 6, paddingHorizontal: 0 },
  gridContent: { paddingHorizontal: PAGE_PADDING - 3, paddingTop: 3, paddingBottom: PAGE_PADDING },
  notes: { gap: 12, marginHorizontal: 3, marginTop: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14, rowGap: 4 },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrink: { flexShrink: 1 },
});
