export interface Product {
  productId: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

export interface Purchase {
  store: 'googlePlay' | 'appStore';
  productId: string;
  purchaseToken: string;
}

export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels. */
  buy(productId: string): Promise<Purchase | null>;
  restore(): Promise<Purchase[]>;
}
