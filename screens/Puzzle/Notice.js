import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useRoom } from '../../hooks/useRoom.js';
import { newTechniquesAt } from '../../play/bundled.js';
import { hasCredit } from '../../play/hints/payment.js';
import { techniqueName } from '../../play/hints/words.js';
import { styleOf } from '../../play/input/styles/index.js';
import { useProgress } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';

const MOST_SCALE = 1.4;

/** @typedef {{testID: string, text?: string, icon: string, link: string, onPress: () => void}} Notice A link, after a sentence if any. */

function noticeOfLevel(t, { source, type, level, course }, commands) {
  const techniques = source === 'ladder' ? newTechniquesAt(type, level, course) : [];
  if (techniques.length === 0) return null;
  const technique = techniques.map((id) => techniqueName(t, type, id)).join(t('hints:listSeparator'));
  const link = t('newTechnique', { technique });
  return {
    testID: 'new-technique',
    icon: 'school-outline',
    link,
    onPress: () => commands.learn(techniques[0], techniques),
  };
}

const noticeOfReplay = (t, commands) => ({
  testID: 'key-steps-again',
  icon: 'key-outline',
  link: t('practice:keySteps.again'),
  onPress: commands.keySteps,
});

/**
 * The key steps of a puzzle solved before, that no hints are left, or else what is new in this level. It lies `underTools`, or `inStrip` where a pad in a short
 * window leaves it no room but the board's.
 */
export function useNotice(session, commands, params) {
  const { t } = useTranslation('puzzle');
  const isEmpty = useProgress(({ wallet }) => wallet.total === 0);
  const canReread = useStore(session, ({ game }) => hasCredit(game));
  const isCrowded = useRoom().isShort && styleOf(session.getState().view).selects;
  const toStore = { icon: 'storefront-outline', link: t('hint.store'), onPress: commands.store };
  const ofPlay =
    isEmpty && !canReread
      ? { testID: 'no-hints', text: t('hint.empty'), ...toStore }
      : noticeOfLevel(t, params, commands);
  const notice = session.getState().game.replay ? noticeOfReplay(t, commands) : ofPlay;
  return isCrowded ? { inStrip: notice } : { underTools: notice };
}

export function NoticeRow({ notice: { testID, text, icon, link, onPress } }) {
  return (
    <View testID={testID} style={styles.row}>
      {text && (
        <Text variant="caption" tone="muted" maxScale={MOST_SCALE} style={styles.fill}>
          {text}
        </Text>
      )}
      <Button kind="link" role="link" maxScale={MOST_SCALE} label={link} style={styles.link} {...{ icon, onPress }} />
    </View>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingHorizontal: 4 },
  link: { flexShrink: 1 },
});
