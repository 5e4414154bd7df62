import { EMITTER, nativeError } from './testing/Native/bridge';
import { startPhone } from './testing/Native/startPhone';

const NOW = Date.UTC(2027, 0, 1);
const DAY_MS = 86400000;
const MONTHLY = { productId: 'pro_monthly', title: 'Monat', price: '3,99 €' };
const YEARLY = { productId: 'pro_yearly', title: 'Jahr', price: '29,99 €' };
const PAID = { productId: 'pro_monthly', expiresAt: NOW + 30 * DAY_MS };
const NOT_PRO = { isPro: false, productId: null, expiresAt: null };

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The billing of a release build, over a store that sells at once. */
function releaseBilling(overrides, purchases = []) {
  const StoreBilling = {
    ...EMITTER,
    getProducts: async () => [YEARLY, MONTHLY],
    getPurchases: async () => purchases,
    purchase: jest.fn(async () => purchases.push(PAID)),
    sync: jest.fn(async () => {}),
    ...overrides,
  };
  const { emit } = startPhone('ios', { StoreBilling });
  global.__DEV__ = false;
  return { ...require('./billing'), StoreBilling, emit };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

afterEach(() => {
  jest.useRealTimers();
  global.__DEV__ = true;
});

test('lists the store’s products in order, with their periods', async () => {
  const { getProducts, isStandIn } = releaseBilling();

  expect(isStandIn).toBe(false);
  expect(await getProducts()).toEqual([
    { ...MONTHLY, period: 'month' },
    { ...YEARLY, period: 'year' },
  ]);
});

test('a store with none of the products has failed', async () => {
  const { getProducts } = releaseBilling({ getProducts: async () => [] });

  await expect(getProducts()).rejects.toMatchObject({ code: 'failed' });
});

test('a purchase gives PRO, which can then be restored', async () => {
  const { getEntitlement, purchase, restore } = releaseBilling();
  expect(await getEntitlement()).toEqual(NOT_PRO);
  expect(await restore()).toBeNull();

  expect(await purchase('pro_monthly')).toEqual({ isPro: true, ...PAID });
  expect(await restore()).toEqual({ isPro: true, ...PAID });
});

test.each([
  ['Play, with no date', [{ ...PAID, expiresAt: null }], 31],
  ['a payment being retried', [{ ...PAID, expiresAt: NOW - 9 * DAY_MS }], 0],
  ['two subscriptions', [PAID, { ...YEARLY, expiresAt: null }], 366],
])('the expiry for %s', async (_, purchases, days) => {
  const { getEntitlement, StoreBilling } = releaseBilling({}, purchases);

  expect(await getEntitlement()).toMatchObject({
    isPro: true,
    expiresAt: NOW + days * DAY_MS,
  });
  expect(StoreBilling.sync).not.toHaveBeenCalled();
});

test('another product gives nothing', async () => {
  const { getEntitlement } = releaseBilling({}, [{ ...PAID, productId: 'x' }]);

  expect(await getEntitlement()).toEqual(NOT_PRO);
});

test.each(['cancelled', 'pending', 'failed'])(
  'a purchase can end %s',
  async (code) => {
    const { purchase } = releaseBilling({
      purchase: () => Promise.reject(nativeError(code)),
    });

    await expect(purchase('pro_monthly')).rejects.toMatchObject({ code });
  },
);

test('a slow store times out after 15 s, and no sheet follows', async () => {
  const { purchase, StoreBilling } = releaseBilling({
    getProducts: () => after(20000).then(() => [MONTHLY]),
  });
  const onFailure = jest.fn();
  purchase('pro_monthly').catch((error) => onFailure(error.code));

  await jest.advanceTimersByTimeAsync(14999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith('timeout');
  await jest.advanceTimersByTimeAsync(60000);
  expect(StoreBilling.purchase).not.toHaveBeenCalled();
});

test('restoring gives up after 15 s in all, and a late success still counts', async () => {
  const { restore, onEntitlementChange } = releaseBilling({
    getProducts: () => after(13000).then(() => [MONTHLY]),
    getPurchases: () => after(13000).then(() => [PAID]),
  });
  const [onFailure, onChange] = [jest.fn(), jest.fn()];
  onEntitlementChange(onChange);
  restore().catch((error) => onFailure(error.code));

  await jest.advanceTimersByTimeAsync(15000);
  expect(onFailure).toHaveBeenCalledWith('timeout');
  await jest.advanceTimersByTimeAsync(11000);
  expect(onChange.mock.calls).toEqual([[{ isPro: true, ...PAID }]]);
});

test.each([
  ['fails', () => Promise.reject(nativeError('failed'))],
  ['never answers', () => new Promise(() => {})],
])(
  'a payment gives PRO even if the check after it %s',
  async (_, getPurchases) => {
    const { purchase } = releaseBilling({ getPurchases });
    const bought = purchase('pro_monthly');
    await jest.advanceTimersByTimeAsync(15000);

    expect(await bought).toMatchObject({
      isPro: true,
      productId: 'pro_monthly',
    });
  },
);

test('the player may take any time over the payment sheet', async () => {
  const { purchase } = releaseBilling({ purchase: () => after(600000) }, [
    PAID,
  ]);
  const bought = purchase('pro_monthly');
  await jest.advanceTimersByTimeAsync(600000);

  expect(await bought).toMatchObject({ isPro: true });
});

test('a check from before a purchase does not undo it', async () => {
  const getPurchases = jest
    .fn(async () => [PAID])
    .mockImplementationOnce(() => after(500).then(() => []));
  const { getEntitlement, purchase } = releaseBilling({ getPurchases });
  const checked = getEntitlement();
  await purchase('pro_monthly');
  await jest.advanceTimersByTimeAsync(500);

  expect(await checked).toEqual({ isPro: true, ...PAID });
});

test('a late approval reaches those still listening', async () => {
  const { onEntitlementChange, emit } = releaseBilling({}, [PAID]);
  const [staying, leaving] = [jest.fn(), jest.fn()];
  onEntitlementChange(staying);
  const unsubscribe = onEntitlementChange(leaving);
  emit('purchasesChanged');
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(staying.mock.calls).toEqual([[{ isPro: true, ...PAID }]]);
  expect(leaving).not.toHaveBeenCalled();
});

test('a debug build sells through the stand-in', async () => {
  startPhone('ios');
  const { isStandIn, purchase, getEntitlement } = require('./billing');
  expect(isStandIn).toBe(true);
  expect(await purchase('pro_yearly')).toMatchObject({ isPro: true });

  jest.setSystemTime(NOW + 367 * DAY_MS);
  expect(await getEntitlement()).toEqual(NOT_PRO);
});
