import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeSwatch } from '../../components/ThemeSwatch.js';
import { Tile, TileGroup } from '../../components/Tile.js';
import { useProgress, useSettings } from '../../stores/index.js';
import { paletteNameFor } from '../../theme/buildTheme.js';
import { THEME_CHOICES, isPremiumTheme } from '../../theme/palettes.js';

/** Every theme. One that is not owned leads to the Store. */
export function ThemePicker() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { theme, update } = useSettings();
  const dark = useColorScheme() === 'dark';
  const ownsPremium = useProgress((progress) => progress.entitlements.premiumThemes);
  return (
    <TileGroup label={t('settings.theme')} columnChoices={[4, 3, 2]}>
      {THEME_CHOICES.map((choice) => {
        const locked = isPremiumTheme(choice) && !ownsPremium;
        const name = t(`themes.${choice}`);
        return (
          <Tile
            key={choice}
            label={name}
            aria-label={locked ? t('settings.lockedTheme', { name }) : name}
            badge={locked && 'lock'}
            chosen={choice === theme && !locked}
            onPress={() => (locked ? navigation.navigate('Store') : update({ theme: choice }))}
          >
            <ThemeSwatch name={paletteNameFor(choice, { dark, ownsPremium: true })} />
          </Tile>
        );
      })}
    </TileGroup>
  );
}
