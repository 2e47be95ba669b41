import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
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
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { Text } from '../../components/Text.js';
import { useColumnWidth } from '../../hooks/useColumnWidth.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { newTechniquesAt } from '../../play/bundled.js';
import { COURSES, coursesOf } from '../../play/courses.js';
import { currentOf, isDone, leadingCourse, levelsOfCourse } from '../../play/ladder.js';
import { typeById } from '../../puzzles/index.js';
import { PAGE_PADDING, createStyles, scaled } from '../../theme/index.js';
import { SOURCES } from '../Puzzle/opening.js';
import { useUnpackedAhead } from '../useUnpackedAhead.js';
import { LevelTile, NEW_TECHNIQUE_ICON, STATE_ICONS } from './LevelTile.js';
import { pictureOf } from './reveal.js';
import { usePlayInView } from './usePlayInView.js';

// Each divides a classic difficulty's levels into whole rows.
const COLUMN_CHOICES = [10, 6, 5, 4, 3];
const TILE_WIDTH = 52;
const PICTURE_TILE_WIDTH = 64;

/** How often the player has come back to the screen. A list that was hidden has lost its place, and is laid out afresh. */
function useReturnCount() {
  const departures = useRef(0);
  const [count, setCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setCount(departures.current);
      return () => departures.current++;
    }, []),
  );
  return count;
}

function PlayButton({ type, course, current: { level, state }, accent, onOpen }) {
  const { t } = useTranslation();
  useUnpackedAhead(SOURCES, [{ source: 'ladder', type, level, course }]);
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

function CoursePicker({ type, ...rest }) {
  const { t } = useTranslation();
  const options = coursesOf(type).map((value) => ({ value, label: t(`ladder.courses.${value ?? 'classic'}`) }));
  return options.length > 1 && <SegmentedButtons tabs label={t('ladder.course')} options={options} {...rest} />;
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
  const [course, setCourse] = useState(() => leadingCourse(type, records, games).course);
  const ladder = levelsOfCourse({ type, course }, records, games);
  const [picked, setPicked] = useState(null);
  const difficulty = picked ?? (currentOf(ladder) ?? ladder.at(-1)).difficulty;

  const levels = ladder
    .filter((level) => level.difficulty === difficulty)
    .map((item) => ({
      ...item,
      techniques: newTechniquesAt(type, item.level, course),
      picture: isDone(item) ? pictureOf(t, { type, level: item.level, course }) : null,
    }));
  const current = currentOf(levels);

  const reveals = COURSES[course]?.reveals;
  const fitting = useColumnWidth() / (scaled(reveals ? PICTURE_TILE_WIDTH : TILE_WIDTH) * (0.5 + useTextScale() / 2));
  const columns = COLUMN_CHOICES.find((count) => count <= fitting) ?? COLUMN_CHOICES.at(-1);
  const returnCount = useReturnCount();
  // Some of what came before stays in view.
  const rowsBefore = useRoom().isLow ? 1 : 2;
  const topIndex = Math.max(0, Math.floor(levels.indexOf(current) / columns) - rowsBefore) * columns;

  const open = useCallback(
    (level) => navigation.navigate('Puzzle', { source: 'ladder', type, level, course }),
    [navigation, type, course],
  );
  function changeCourse(chosen) {
    setCourse(chosen);
    setPicked(null);
  }
  const read = (technique) => navigation.navigate('Guide', { type, technique });

  return (
    <Page testID="ladder">
      <Column>
        <Header
          title={t(`${type}:name`)}
          subtitle={t('ladder.progress', { solved: ladder.filter(isDone).length, total: ladder.length })}
          right={<IconButton icon="book-open-variant" label={t('guide.title')} onPress={() => read()} />}
        />
        <View style={styles.pickers}>
          <CoursePicker type={type} value={course} onChange={changeCourse} style={styles.picker} />
          <DifficultyPicker tabs value={difficulty} onChange={setPicked} style={styles.picker} />
        </View>
      </Column>
      <Column style={styles.grid}>
        <FlashList
          key={`${course} ${difficulty} ${columns} ${topIndex} ${returnCount}`}
          data={levels}
          numColumns={columns}
          initialScrollIndex={topIndex || undefined}
          keyExtractor={({ level }) => String(level)}
          contentContainerStyle={styles.gridContent}
          renderItem={({ item: { level, state, techniques, picture } }) => (
            <LevelTile
              {...{ level, state, picture, accent }}
              isTall={reveals}
              teaches={techniques.length > 0}
              onOpen={open}
            />
          )}
          ListFooterComponent={
            <View style={styles.notes}>
              <Legend />
              <Syllabus type={type} levels={levels} onRead={read} />
              {reveals && (
                <Text variant="caption" tone="muted" center>
                  {t(`ladder.credits.${course}`)}
                </Text>
              )}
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
          <PlayButton type={type} course={course} current={current} accent={accent} onOpen={open} />
        </Footer>
      )}
    </Page>
  );
}

const styles = createStyles({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  picker: { flexGrow: 1, maxWidth: '100%' },
  grid: { flex: 1, marginTop: 6, paddingHorizontal: 0 },
  gridContent: { paddingHorizontal: PAGE_PADDING - 3, paddingTop: 3, paddingBottom: PAGE_PADDING },
  notes: { gap: 12, marginHorizontal: 3, marginTop: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14, rowGap: 4 },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrink: { flexShrink: 1 },
});
