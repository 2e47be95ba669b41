import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/Progress.js';
import { CardStatus, TypeCard, TypeCards } from '../../components/TypeCard.js';
import { currentOf, isDone, leadingCourse } from '../../play/ladder.js';
import { TYPES } from '../../puzzles/index.js';
import { usePlayInView } from '../ladder/usePlayInView.js';

export function LaddersTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, games } = usePlayInView();

  const cards = TYPES.map((type) => {
    const { course, levels } = leadingCourse(type.id, records, games);
    const solved = levels.filter(isDone).length;
    const next = currentOf(levels)?.level;
    const name = t(`${type.id}:name`);
    const values = { name, course: course && t(`ladder.courses.${course}`), solved, total: levels.length, level: next };
    return (
      <TypeCard
        key={type.id}
        testID={`ladder-${type.id}`}
        type={type}
        tagline
        done={!next}
        aria-label={t(next ? 'ladder.card' : 'ladder.finishedCard', {
          ...values,
          name: course ? t('ladder.ofCourse', values) : name,
        })}
        onPress={() => navigation.navigate('Ladder', { type: type.id })}
      >
        <CardStatus
          type={type}
          action={next && t('ladder.level', values)}
          detail={t(course ? 'ladder.courseFraction' : 'ladder.fraction', values)}
        />
        {solved > 0 && <ProgressBar share={solved / levels.length} accent={type.look.accent} />}
      </TypeCard>
    );
  });
  return <TypeCards>{cards}</TypeCards>;
}
