import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/Progress.js';
import { CardStatus, TypeCard, TypeCards } from '../../components/TypeCard.js';
import { currentOf, isDone, levelsOfLadder } from '../../play/ladder.js';
import { TYPES } from '../../puzzles/index.js';
import { usePlayInView } from '../ladder/usePlayInView.js';

export function LaddersTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, games } = usePlayInView();

  const cards = TYPES.map((type) => {
    const levels = levelsOfLadder(type.id, records, games);
    const solved = levels.filter(isDone).length;
    const next = currentOf(levels)?.level;
    const values = { name: t(`${type.id}:name`), solved, total: levels.length, level: next };
    return (
      <TypeCard
        key={type.id}
        testID={`ladder-${type.id}`}
        type={type}
        tagline
        done={!next}
        aria-label={t(next ? 'ladder.card' : 'ladder.finishedCard', values)}
        onPress={() => navigation.navigate('Ladder', { type: type.id })}
      >
        <CardStatus type={type} action={next && t('ladder.level', values)} detail={t('ladder.fraction', values)} />
        {solved > 0 && <ProgressBar share={solved / levels.length} accent={type.look.accent} />}
      </TypeCard>
    );
  });
  return <TypeCards>{cards}</TypeCards>;
}
