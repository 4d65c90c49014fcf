export interface BillingProduct {
  id: string;
  title: string;
  /** The store's localized price, such as "₹499". */
  displayPrice: string;
  period: 'month' | 'year';
}

export interface StoreReceipt {
  store: 'app_store' | 'play_store';
  /** The App Store transaction id, or the Google Play purchase token. */
  receipt: string;
}

export interface Billing {
  /** Resolves to an empty array when store billing is unavailable. */
  getProducts(): Promise<BillingProduct[]>;
  /**
   * Resolves to null when the user cancels. `accountToken` is the organization
   * id, which the store attaches to the purchase.
   */
  purchase(id: string, accountToken: string): Promise<StoreReceipt | null>;
  restore(): Promise<StoreReceipt[]>;
}
