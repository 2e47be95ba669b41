import { create } from 'zustand';
import { purchaseCredit } from '../play/wallet.js';

export function createShop({ billing, ledger, vault }) {
  // The app store hears of the credit only once it is saved, so a crash in between brings the transaction back.
  async function credit(transaction) {
    ledger.change(purchaseCredit(ledger.get(), transaction));
    if (await vault.flush()) await billing.acknowledge(transaction.id).catch(console.warn);
  }

  async function attempt(busy, work) {
    if (useShop.getState().busy) return 'busy';
    useShop.setState({ busy });
    try {
      return await work();
    } catch (error) {
      return error.code === 'cancelled' ? 'cancelled' : 'failed';
    } finally {
      useShop.setState({ busy: null });
    }
  }

  const useShop = create(() => ({
    sandbox: billing.sandbox,
    /** The id of the product being bought, 'restore', or null. */
    busy: null,
    /** Resolves to `[{id, price}]`. */
    getProducts: (locale) => billing.getProducts(locale),
    /** Resolves to 'purchased', 'cancelled', 'failed' or 'busy'. */
    buy: (productId) =>
      attempt(productId, async () => {
        await credit(await billing.purchase(productId));
        return 'purchased';
      }),
    /** Resolves to 'restored', 'nothing', 'cancelled', 'failed' or 'busy'. */
    restore: () =>
      attempt('restore', async () => {
        const transactions = await billing.restore();
        for (const transaction of transactions) await credit(transaction);
        return transactions.length > 0 ? 'restored' : 'nothing';
      }),
  }));

  return { useShop, listen: () => billing.onTransaction(credit) };
}
