import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text.js';
import { sizeOf } from '../../play/freePlay.js';
import { useDraftsChecked } from '../../services/freePlay.js';

/** What is said while a Free Play puzzle is made. A search cannot tell how far it has to go, so it counts its work. */
export function Making({ choice }) {
  const { t } = useTranslation('puzzle');
  const count = useDraftsChecked();
  const [width, height] = sizeOf(choice).sides;
  return (
    <>
      <Text variant="label" center>
        {t('subtitle.free', { difficulty: t(`app:difficulty.${choice.difficulty}`), width, height })}
      </Text>
      <Text variant="caption" tone="muted" center tabular>
        {t('opening.checked', { drafts: count })}
      </Text>
      <Text variant="caption" tone="muted" center>
        {t('opening.mayLeave')}
      </Text>
    </>
  );
}
