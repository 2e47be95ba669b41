import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { Card } from '../components/Card.js';
import { Icon } from '../components/Icon.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { ThemeSwatch } from '../components/ThemeSwatch.js';
import { usePurchases } from './usePurchases.js';
import { HINT_PACK, PREMIUM_THEMES } from '../play/wallet.js';
import { useProgress, useShop } from '../stores/index.js';
import { createStyles } from '../theme/index.js';
import { THEME_CHOICES, isPremiumTheme } from '../theme/palettes.js';

/** The store's prices by product id: undefined while they load, null when the store cannot be reached. */
function usePrices(language) {
  const getProducts = useShop((shop) => shop.getProducts);
  const [prices, setPrices] = useState();
  const failed = prices === null;
  useEffect(() => {
    if (failed) return;
    getProducts(language).then(
      (products) => setPrices(Object.fromEntries(products.map(({ id, price }) => [id, price]))),
      () => setPrices(null),
    );
  }, [getProducts, language, failed]);
  return [prices, () => setPrices(undefined)];
}

function Product({ icon, title, about, children, testID }) {
  return (
    <Card testID={testID} style={styles.product}>
      <View style={styles.line}>
        <Icon name={icon} size={26} tone="primary" />
        <Text role="heading" aria-level={2} variant="title" style={styles.grow}>
          {title}
        </Text>
      </View>
      <Text tone="muted">{about}</Text>
      {children}
    </Card>
  );
}

export function StoreScreen() {
  const { t, i18n } = useTranslation();
  const sandbox = useShop((shop) => shop.sandbox);
  const wallet = useProgress((progress) => progress.wallet);
  const ownsThemes = useProgress((progress) => progress.entitlements.premiumThemes);
  const { busy, buy, restore } = usePurchases();
  const [prices, reload] = usePrices(i18n.language);

  function buyButton(id) {
    if (!prices) return prices === undefined && <Button kind="primary" busy label={t('common.loading')} />;
    if (!prices[id]) return <Text tone="muted">{t('store.unavailable')}</Text>;
    return (
      <Button kind="primary" label={t('store.buy', { price: prices[id] })} busy={busy === id} onPress={() => buy(id)} />
    );
  }

  return (
    <Screen testID="store" title={t('store.title')} subtitle={sandbox && t('store.sandbox')}>
      <Text tone="muted" center>
        {t('store.intro')}
      </Text>
      {prices === null && (
        <Card style={styles.product}>
          <Text tone="error">{t('store.unreachable')}</Text>
          <Button label={t('common.retry')} onPress={reload} />
        </Card>
      )}
      <Product testID="hint-pack" icon="lightbulb-on-outline" title={t('store.hints')} about={t('store.hintsAbout')}>
        <Text variant="label">{t('store.balance', { free: wallet.dailyFree, purchased: wallet.purchased })}</Text>
        {buyButton(HINT_PACK)}
      </Product>
      <Product testID="premium-themes" icon="palette-outline" title={t('store.themes')} about={t('store.themesAbout')}>
        <View style={styles.swatches}>
          {THEME_CHOICES.filter(isPremiumTheme).map((name) => (
            <View key={name} style={styles.swatch}>
              <ThemeSwatch name={name} size={60} />
              <Text variant="tag">{t(`themes.${name}`)}</Text>
            </View>
          ))}
        </View>
        {ownsThemes ? (
          <View style={styles.line}>
            <Icon name="check-circle" tone="success" />
            <Text variant="label" style={styles.grow}>
              {t('store.owned')}
            </Text>
          </View>
        ) : (
          buyButton(PREMIUM_THEMES)
        )}
      </Product>
      <Button label={t('store.restore')} icon="restore" busy={busy === 'restore'} onPress={restore} />
    </Screen>
  );
}

const styles = createStyles({
  product: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  grow: { flex: 1 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: 8 },
  swatch: { alignItems: 'center', gap: 4 },
});
