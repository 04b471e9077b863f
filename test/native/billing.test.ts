import { productIdOf } from '@sayslip/core';
import { createBilling } from '../../native/billing';

const held = tier => ({
  id: `id-${tier}`,
  productId: productIdOf(tier),
  receipt: `receipt-${tier}`,
});
const purchase = tier => ({ id: `id-${tier}`, receipt: `receipt-${tier}` });
const retired = { id: 'old', productId: 'com.sayslip.retired', receipt: 'old' };

function setUp(store, owned = []) {
  const listeners = new Set();
  const native = {
    listProducts: jest.fn(),
    purchase: jest
      .fn()
      .mockResolvedValue({ status: 'purchased', purchase: held('t100') }),
    heldPurchases: jest.fn(async () => owned),
    restore: jest.fn(async () => owned),
    finish: jest.fn(),
    onPurchase(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const arrive = arrived => listeners.forEach(listener => listener(arrived));
  return { native, arrive, billing: createBilling(native, store) };
}

test("tiers come smallest first with the store's prices, and none at all is an error", async () => {
  const { native, billing } = setUp('apple');
  native.listProducts
    .mockResolvedValueOnce([
      { productId: productIdOf('t300'), price: '29,99 €' },
      { productId: productIdOf('t25'), price: '4,99 €' },
    ])
    .mockResolvedValueOnce([]);
  expect(await billing.listTiers()).toEqual([
    { tier: 't25', price: '4,99 €' },
    { tier: 't300', price: '29,99 €' },
  ]);
  await expect(billing.listTiers()).rejects.toThrow('no plans');
});

test.each([
  [
    'a first purchase replaces nothing',
    'google',
    [retired],
    [null, null, false],
  ],
  [
    'an upgrade starts at once',
    'google',
    [held('t25')],
    ['id-t25', productIdOf('t25'), false],
  ],
  [
    'a downgrade waits for renewal',
    'google',
    [held('t25'), held('t300')],
    ['id-t300', productIdOf('t300'), true],
  ],
  [
    'the App Store changes plans by itself',
    'apple',
    [held('t25')],
    [null, null, false],
  ],
])('%s', async (_name, store, owned, replacement) => {
  const { native, billing } = setUp(store, owned);
  expect(await billing.purchase('t100', 'account-1')).toEqual({
    status: 'purchased',
    purchase: purchase('t100'),
  });
  expect(native.purchase).toHaveBeenCalledWith(
    productIdOf('t100'),
    'account-1',
    ...replacement,
  );
  expect(native.finish).not.toHaveBeenCalled();
});

test('Google Play never sells a second subscription beside the first', async () => {
  const { native, billing } = setUp('google', [held('t25')]);
  expect(await billing.purchase('t25', 'account-1')).toEqual({
    status: 'purchased',
    purchase: purchase('t25'),
  });
  native.heldPurchases.mockRejectedValueOnce(new Error('Service unavailable'));
  await expect(billing.purchase('t100', 'account-1')).rejects.toThrow(
    'unavailable',
  );
  expect(native.purchase).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled'])(
  'a %s purchase has no receipt',
  async status => {
    const { native, billing } = setUp('apple');
    native.purchase.mockResolvedValue({ status });
    expect(await billing.purchase('t25', 'account-1')).toEqual({ status });
  },
);

test('only Restore may prompt, and products that are no tier are left out', async () => {
  const { native, billing } = setUp('apple', [retired, held('t25')]);
  expect(await billing.heldPurchases()).toEqual([purchase('t25')]);
  expect(native.restore).not.toHaveBeenCalled();
  expect(await billing.restore()).toEqual([purchase('t25')]);
});

test('later purchases arrive until the watch stops, and are finished by id', async () => {
  const { native, arrive, billing } = setUp('apple');
  const seen = [];
  const stop = billing.watchPurchases(arrived => seen.push(arrived));
  [retired, held('t25')].forEach(arrive);
  stop();
  arrive(held('t300'));
  expect(seen).toEqual([purchase('t25')]);

  await billing.finish(seen[0]);
  expect(native.finish).toHaveBeenCalledWith('id-t25');
});
