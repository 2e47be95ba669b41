import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useColorScheme } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { ThemeSwatch } from '../../components/ThemeSwatch.js';
import { Tile, TileGroup } from '../../components/Tile.js';
import { useProgress, useSettings } from '../../stores/index.js';
import { paletteNameFor } from '../../theme/buildTheme.js';
import { useTheme } from '../../theme/index.js';
import { THEME_CHOICES, isPremiumTheme } from '../../theme/palettes.js';

/** Every theme. One that is not owned leads to the Store. */
export function ThemePicker() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { theme, update } = useSettings();
  const dark = useColorScheme() === 'dark';
  const ownsPremium = useProgress((progress) => progress.entitlements.premiumThemes);
  return (
    <TileGroup label={t('settings.theme')} minTileWidth={72} columnChoices={[8, 4, 2]}>
      {THEME_CHOICES.map((choice) => {
        const locked = isPremiumTheme(choice) && !ownsPremium;
        const name = t(`themes.${choice}`);
        return (
          <Tile
            key={choice}
            label={name}
            aria-label={locked ? t('settings.lockedTheme', { name }) : name}
            chosen={choice === theme && !locked}
            onPress={() => (locked ? navigation.navigate('Store') : update({ theme: choice }))}
          >
            <ThemeSwatch name={paletteNameFor(choice, { dark, ownsPremium: true })} />
            {locked && (
              <View style={[styles.lock, { backgroundColor: colors.text }]}>
                <Icon name="lock" size={12} tone="page" />
              </View>
            )}
          </Tile>
        );
      })}
    </TileGroup>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: -4, right: -4, padding: 4, borderRadius: 10 },
});
