import type { PurchaseService } from '../PurchaseService';

/** The app links no billing library, so it offers no products. */
export const unavailablePurchaseService: PurchaseService = {
  getProducts: async () => [],
  async buy(productId) {
    throw new Error(`productId=${productId} is not offered in this build`);
  },
  restore: async () => [],
};
