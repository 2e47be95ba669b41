import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { TypeIcon } from '../../components/TypeIcon.js';
import { clockText } from '../../play/dates.js';
import { parsePuzzleId } from '../../play/puzzleIds.js';
import { openOwnGameIds, useGames } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';

function OpenGame({ id, onGiveUp }) {
  const navigation = useNavigation();
  const { t } = useTranslation('import');
  const elapsedMs = useGames(({ index }) => index[id]?.elapsedMs ?? 0);
  const { type, width, height } = parsePuzzleId(id);
  const game = t('own.game', { name: t(`${type}:name`), width, height });
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Row
          testID="own-game"
          leading={<TypeIcon type={type} size={36} />}
          label={game}
          detail={t('own.continue', { time: clockText(elapsedMs) })}
          onPress={() => navigation.navigate('Puzzle', { source: 'own', type, id })}
        />
      </View>
      <IconButton icon="delete-outline" label={t('own.giveUpGame', { game })} onPress={onGiveUp} />
    </View>
  );
}

export function OpenGames() {
  const { t } = useTranslation('import');
  const ids = useGames(useShallow(({ index }) => openOwnGameIds(index)));
  const [doomedId, setDoomedId] = useState(null);
  if (ids.length === 0) return null;
  return (
    <>
      <Section title={t('own.open')}>
        {ids.map((id) => (
          <OpenGame key={id} id={id} onGiveUp={() => setDoomedId(id)} />
        ))}
      </Section>
      {doomedId && (
        <ConfirmSheet
          question={t('own.giveUpQuestion')}
          about={t('own.giveUpAbout')}
          action={t('own.giveUp')}
          onConfirm={() => useGames.getState().abandon(doomedId)}
          onClose={() => setDoomedId(null)}
        />
      )}
    </>
  );
}

const styles = createStyles({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  fill: { flex: 1 },
});
