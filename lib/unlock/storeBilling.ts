import type * as Iap from 'expo-iap';

import type { Clock } from '@/lib/time/clock';

import type { Billing, BuyOutcome, RestoreOutcome } from './types';

export type StoreClient = Pick<
  typeof Iap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'restorePurchases'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
>;

/** Google Play refunds a purchase that is not finished within three days. */
const FINISH_RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

interface Phone extends Pick<Clock, 'sleep'> {
  onForeground(listener: () => void): void;
}

const codeOf = (error: unknown) =>
  typeof error === 'object' && error && 'code' in error ? error.code : null;

/** One non-consumable product, sold through the App Store or Google Play. */
export function createStoreBilling(client: StoreClient, sku: string, phone: Phone): Billing {
  let onOwned: (() => Promise<void>) | undefined;
  let settleBuy: ((outcome: BuyOutcome) => void) | undefined;
  let buying: Promise<BuyOutcome> | undefined;
  let isListening = false;
  let finishRetries = 0;

  const isPaid = (purchase: Iap.Purchase) =>
    purchase.productId === sku && purchase.purchaseState === 'purchased';

  async function deliver(purchase: Iap.Purchase) {
    await onOwned?.();
    if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
    await client.finishTransaction({ purchase, isConsumable: false }).catch(retryFinishing);
  }

  /** The store lists an unfinished purchase again. Each launch and each return to the app looks too. */
  function retryFinishing() {
    const delayMs = FINISH_RETRY_DELAYS_MS[finishRetries++];
    if (delayMs) void phone.sleep(delayMs).then(() => findOwned());
  }

  function settleWith({ productId, purchaseState }: Iap.Purchase) {
    if (productId === sku) settleBuy?.(purchaseState === 'unknown' ? 'failed' : purchaseState);
  }

  async function handleUpdate(purchase: Iap.Purchase) {
    settleWith(purchase);
    if (isPaid(purchase)) await deliver(purchase);
  }

  async function handleError(error: unknown) {
    const settle = settleBuy;
    const code = codeOf(error);
    if (code === 'user-cancelled') settle?.('cancelled');
    else if (code === 'pending' || code === 'deferred-payment') settle?.('pending');
    else if (code === 'already-owned') settle?.((await findOwned()) === 'found' ? 'purchased' : 'failed');
    else settle?.('failed');
  }

  async function connect() {
    if (!isListening) {
      client.purchaseUpdatedListener((purchase) => void handleUpdate(purchase));
      client.purchaseErrorListener((error) => void handleError(error));
      isListening = true;
    }
    if (!(await client.initConnection())) throw new Error('The store is not available');
  }

  async function findOwned({ sync } = { sync: false }): Promise<RestoreOutcome> {
    try {
      await connect();
      if (sync) await client.restorePurchases();
      const paid = (await client.getAvailablePurchases()).filter(isPaid);
      for (const purchase of paid) await deliver(purchase);
      return paid.length > 0 ? 'found' : 'none';
    } catch {
      return 'unreachable';
    }
  }

  async function fetchProduct() {
    await connect();
    const products = await client.fetchProducts({ skus: [sku], type: 'in-app' });
    return products?.find((product) => product.id === sku);
  }

  async function request() {
    // Google Play sells only a product whose details were fetched on this connection.
    if (!(await fetchProduct())) throw new Error(`The store does not list ${sku}`);
    const answer = await client.requestPurchase({
      type: 'in-app',
      request: { apple: { sku }, google: { skus: [sku] } },
    });
    // On iOS a transaction reaches the listener only once, so a repeated Buy is answered only here.
    [answer ?? []].flat().forEach(settleWith);
  }

  return {
    isTest: false,
    getPrice: () =>
      fetchProduct().then(
        (product) => product?.displayPrice ?? null,
        () => null,
      ),
    buy() {
      buying ??= new Promise<BuyOutcome>((resolve) => {
        settleBuy = resolve;
        request().catch(handleError);
      }).finally(() => {
        buying = settleBuy = undefined;
      });
      return buying;
    },
    // On iOS syncing asks for a sign-in and fails without one, so it is the last resort.
    restore: async () => ((await findOwned()) === 'found' ? 'found' : findOwned({ sync: true })),
    async watch(listener) {
      onOwned = listener;
      phone.onForeground(() => void findOwned());
      await findOwned();
    },
  };
}
