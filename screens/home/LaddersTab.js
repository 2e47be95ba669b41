import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/Progress.js';
import { CardStatus, TypeCard, TypeCards } from '../../components/TypeCard.js';
import { LADDER_LEVELS, ladderProgress } from '../../play/ladder.js';
import { TYPES } from '../../puzzles/index.js';
import { useProgress } from '../../stores/index.js';

export function LaddersTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useProgress((progress) => progress.records);

  const cards = TYPES.map((type) => {
    const { solved, next } = ladderProgress(records, type.id);
    const values = { name: t(`${type.id}:name`), solved, total: LADDER_LEVELS, level: next };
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
        {solved > 0 && <ProgressBar share={solved / LADDER_LEVELS} accent={type.look.accent} />}
      </TypeCard>
    );
  });
  return <TypeCards>{cards}</TypeCards>;
}
