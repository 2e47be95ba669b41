import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      testID="home"
      title={t('title')}
      left={null}
      right={
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      }
    />
  );
}
