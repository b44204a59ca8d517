import { v4 as createUuid } from 'uuid';
import type {
  Product,
  Purchase,
  PurchaseService,
} from '../../src/platform/PurchaseService';

export type FakePurchaseResult = 'active' | 'expired' | 'cancelled';

/** The fake store reads a purchase's status from the prefix of its token. */
export class FakePurchaseService implements PurchaseService {
  result: FakePurchaseResult = 'active';
  private readonly purchases: Purchase[] = [];

  async getProducts(): Promise<Product[]> {
    return [{ productId: 'pro_monthly', price: '$4.99', period: 'month' }];
  }

  async buy(productId: string): Promise<Purchase | null> {
    if (this.result === 'cancelled') {
      return null;
    }
    const purchase: Purchase = {
      store: 'googlePlay',
      productId,
      purchaseToken: `${this.result}.${createUuid()}`,
    };
    this.purchases.push(purchase);
    return purchase;
  }

  async restore(): Promise<Purchase[]> {
    return [...this.purchases];
  }
}
