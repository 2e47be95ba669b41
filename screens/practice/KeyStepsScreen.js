import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Paragraph } from '../../components/Paragraph.js';
import { LinkRow } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { techniqueName } from '../../play/hints/words.js';
import { gameAt, readingOf } from '../../play/practice/exercise.js';
import { keyStepsInSlices } from '../../play/practice/keySteps.js';
import { runInSlices } from '../../services/slices.js';
import { useTheme } from '../../theme/index.js';
import { openReading, useScratchSession } from './scratch.js';
import { Prompt, ScratchBoard } from './ScratchBoard.js';

function Steps({ puzzle, steps, navigation }) {
  const { t } = useTranslation('practice');
  const { type } = puzzle;
  const [index, setIndex] = useState(0);
  const { cells, step } = steps[index];
  const scratch = useScratchSession(useMemo(() => gameAt({ puzzle, cells }), [puzzle, cells]));
  const isLast = index === steps.length - 1;
  const toolsRef = useRef(null);
  // The panel's last button leads on, since the puzzle is solved and there is nothing to apply.
  const session = useMemo(
    () => ({ ...scratch, applyHint: () => (isLast ? navigation.goBack() : setIndex(index + 1)) }),
    [scratch, isLast, index, navigation],
  );
  const reading = useMemo(() => readingOf(scratch.getState().view, [step], step), [scratch, step]);
  useEffect(() => openReading(scratch, reading), [scratch, reading]);

  const commands = {
    undo: () => session.undo(),
    hint: () => openReading(session, reading),
    guide: () => navigation.navigate('Guide', { type }),
    learn: (technique) => navigation.navigate('Guide', { type, technique }),
    leave: () => navigation.goBack(),
  };
  return (
    <ScratchBoard
      testID="key-steps"
      header={{
        title: t(`${type}:name`),
        subtitle: t('keySteps.subtitle', { number: index + 1, total: steps.length }),
      }}
      prompt={<Prompt text={t('keySteps.about')} />}
      applyLabel={t(isLast ? 'app:common.done' : 'keySteps.next')}
      {...{ session, commands, toolsRef }}
    >
      <Section>
        {steps.map(({ step: { technique, tier } }, each) => (
          <LinkRow
            key={each}
            testID="key-step"
            ref={each === index ? toolsRef : undefined}
            label={techniqueName(t, type, technique)}
            detail={t(`app:difficulty.${DIFFICULTIES[tier - 1]}`)}
            onPress={() => (each === index ? commands.hint() : setIndex(each))}
          />
        ))}
      </Section>
    </ScratchBoard>
  );
}

/** The hardest steps of a solved `puzzle`, on its own board. */
export function KeyStepsScreen({ route, navigation }) {
  const { t } = useTranslation('practice');
  const { colors } = useTheme();
  const { puzzle } = route.params;
  const [steps, setSteps] = useState(null);
  useEffect(() => void runInSlices(keyStepsInSlices(puzzle)).then(setSteps), [puzzle]);
  if (steps?.length > 0) return <Steps {...{ puzzle, steps, navigation }} />;
  return (
    <Screen title={t(`${puzzle.type}:name`)} subtitle={t('keySteps.title')}>
      {steps ? (
        <Paragraph>{t('keySteps.none')}</Paragraph>
      ) : (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('app:common.loading')} />
      )}
    </Screen>
  );
}
