import type { Product, Purchase } from 'expo-iap';

import { createStoreBilling, type StoreClient } from './storeBilling';

const SKU = 'full_version';
const purchaseIn = (purchaseState: Purchase['purchaseState'], productId = SKU) =>
  ({ productId, purchaseState }) as Purchase;
const refusal = (code: string) => Object.assign(new Error(code), { code });

/** A stand-in written from expo-iap's types. It shows how answers are handled, not that the stores give them. */
function createShop() {
  const owned: Purchase[] = [];
  let listener: (purchase: Purchase) => void = () => undefined;
  const subscription = { remove: jest.fn(), ready: Promise.resolve() };
  const client = {
    initConnection: jest.fn(async () => true),
    fetchProducts: async () => [{ id: SKU, displayPrice: '9,99 €' } as Product],
    requestPurchase: jest.fn(async (): Promise<Purchase | Purchase[] | null> => null),
    finishTransaction: jest.fn(async () => undefined),
    getAvailablePurchases: async () => owned,
    restorePurchases: jest.fn(async () => undefined),
    purchaseUpdatedListener(next: typeof listener) {
      listener = next;
      return subscription;
    },
    purchaseErrorListener: () => subscription,
  } satisfies StoreClient;

  const phone = {
    sleep: jest.fn((_ms: number) => new Promise<void>(() => undefined)),
    onForeground: jest.fn<void, [() => void]>(),
  };

  async function launch() {
    const onOwned = jest.fn(async () => undefined);
    const billing = createStoreBilling(client, SKU, phone);
    await billing.watch(onOwned);
    return { billing, onOwned };
  }

  function answerWith(purchase: Purchase) {
    client.requestPurchase.mockImplementationOnce(async () => {
      owned.push(purchase);
      listener(purchase);
      return null;
    });
  }
  return { client, phone, owned, launch, answerWith };
}

test("the price is the store's own text, or nothing", async () => {
  const shop = createShop();
  const { billing } = await shop.launch();
  expect(await billing.getPrice()).toBe('9,99 €');
  shop.client.initConnection.mockRejectedValue(refusal('network-error'));
  expect(await billing.getPrice()).toBeNull();
});

test('a pending payment stays locked, and Buy works again when nothing follows', async () => {
  const shop = createShop();
  const { billing, onOwned } = await shop.launch();
  shop.answerWith(purchaseIn('pending'));
  expect(await billing.buy()).toBe('pending');
  expect(await billing.restore()).toBe('none');
  expect(onOwned).not.toHaveBeenCalled();
  expect(shop.client.finishTransaction).not.toHaveBeenCalled();
  shop.answerWith(purchaseIn('purchased'));
  expect(await billing.buy()).toBe('purchased');
});

test('a payment approved while the app was closed unlocks at launch, without asking for a sign-in', async () => {
  const shop = createShop();
  shop.owned.push(purchaseIn('purchased'));
  expect((await shop.launch()).onOwned).toHaveBeenCalled();
  expect(shop.client.restorePurchases).not.toHaveBeenCalled();
});

test('a purchase that fails to finish still unlocks, is finished at the next launch and is never consumed', async () => {
  const shop = createShop();
  const purchase = purchaseIn('purchased');
  shop.client.finishTransaction.mockRejectedValueOnce(refusal('service-error'));
  shop.answerWith(purchase);
  expect(await (await shop.launch()).billing.buy()).toBe('purchased');
  await shop.launch();
  const finish = [{ purchase, isConsumable: false }];
  expect(shop.client.finishTransaction.mock.calls).toEqual([finish, finish]);
});

test('a failed acknowledgement is tried again in a while, and then on each return to the app', async () => {
  const { client, phone, launch, answerWith } = createShop();
  const settle = () => new Promise(setImmediate);
  client.finishTransaction.mockRejectedValue(refusal('service-error'));
  phone.sleep.mockResolvedValue();
  answerWith(purchaseIn('purchased'));
  await (await launch()).billing.buy();
  await settle();
  expect(phone.sleep.mock.calls).toEqual([[5_000], [30_000], [300_000]]);
  expect(client.finishTransaction).toHaveBeenCalledTimes(4);

  phone.onForeground.mock.calls[0]![0]();
  await settle();
  expect(client.finishTransaction).toHaveBeenCalledTimes(5);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'failed'],
  ['already-owned', 'purchased'],
])('the error %s ends as %s', async (code, outcome) => {
  const shop = createShop();
  const { billing } = await shop.launch();
  shop.owned.push(purchaseIn('purchased'));
  shop.client.requestPurchase.mockRejectedValueOnce(refusal(code));
  expect(await billing.buy()).toBe(outcome);
});

test('a double tap opens one payment', async () => {
  const shop = createShop();
  const { billing } = await shop.launch();
  shop.answerWith(purchaseIn('purchased'));
  await Promise.all([billing.buy(), billing.buy()]);
  expect(shop.client.requestPurchase).toHaveBeenCalledTimes(1);
});

test('restore tells an unreachable store from no purchase', async () => {
  const shop = createShop();
  shop.owned.push(purchaseIn('purchased', 'another_product'));
  const { billing } = await shop.launch();
  expect(await billing.restore()).toBe('none');
  shop.client.restorePurchases.mockRejectedValueOnce(refusal('network-error'));
  expect(await billing.restore()).toBe('unreachable');
});

test.each([[purchaseIn('purchased')], [[purchaseIn('purchased')]]])(
  'Buy ends when the store answers the request and sends no event',
  async (answer) => {
    const shop = createShop();
    const { billing } = await shop.launch();
    shop.client.requestPurchase.mockResolvedValueOnce(answer);
    expect(await billing.buy()).toBe('purchased');
  },
);

test('restore finds a purchase that the phone knows of without a sign-in, and any other with one', async () => {
  const shop = createShop();
  const { billing } = await shop.launch();
  shop.client.restorePurchases.mockImplementationOnce(
    async () => void shop.owned.push(purchaseIn('purchased')),
  );
  expect(await billing.restore()).toBe('found');
  shop.client.restorePurchases.mockRejectedValue(refusal('sync-error'));
  expect(await billing.restore()).toBe('found');
});
