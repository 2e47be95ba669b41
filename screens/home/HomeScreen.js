import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';

export function HomeScreen() {
  const { t } = useTranslation();
  return <Screen testID="home" title={t('title')} left={null} />;
}
