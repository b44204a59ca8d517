import { unavailablePurchaseService } from '../../../src/platform/native/unavailablePurchaseService';

test('offers no product', async () => {
  expect(await unavailablePurchaseService.getProducts()).toEqual([]);
});

test('refuses a purchase', async () => {
  await expect(unavailablePurchaseService.buy('pro_monthly')).rejects.toThrow(
    'productId=pro_monthly',
  );
});
