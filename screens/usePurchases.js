import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast.js';
import { useShop } from '../stores/index.js';

/** Buying and restoring, each ending in a toast that says how it went. */
export function usePurchases() {
  const { t } = useTranslation();
  const shop = useShop();

  function report(outcome) {
    if (outcome !== 'busy')
      showToast(t(`store.outcome.${outcome}`), { error: ['failed', 'cancelled'].includes(outcome) });
  }

  return {
    busy: shop.busy,
    buy: (productId) => shop.buy(productId).then(report),
    restore: () => shop.restore().then(report),
  };
}
