import { useTranslation } from 'react-i18next';
import { DIFFICULTIES } from '../engine/solve.js';
import { SegmentedButtons } from './SegmentedButtons.js';

export function DifficultyPicker(props) {
  const { t } = useTranslation();
  const options = DIFFICULTIES.map((value) => ({ value, label: t(`difficulty.${value}`) }));
  return <SegmentedButtons label={t('free.difficulty')} options={options} {...props} />;
}
