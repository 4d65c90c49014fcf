import type {
  Billing,
  BillingProduct,
  StoreReceipt,
} from '../../src/platform/billing';

const PRODUCTS: BillingProduct[] = [
  {
    id: 'rokad.monthly',
    title: 'Monthly',
    displayPrice: '₹499',
    period: 'month',
  },
  {id: 'rokad.yearly', title: 'Yearly', displayPrice: '₹4,999', period: 'year'},
];

/** A store whose receipts the development server accepts. It also runs in the browser. */
export class FakeBilling implements Billing {
  products = PRODUCTS;
  outcome: 'success' | 'cancellation' | 'failure' = 'success';
  receipts: StoreReceipt[] = [];

  async getProducts() {
    return this.products;
  }

  async purchase(id: string, accountToken: string) {
    if (this.outcome === 'failure') {
      throw new Error(`The purchase of product ${id} failed`);
    }
    if (this.outcome === 'cancellation') {
      return null;
    }
    const receipt: StoreReceipt = {
      store: 'play_store',
      receipt: `valid:${accountToken}`,
    };
    this.receipts.push(receipt);
    return receipt;
  }

  async restore() {
    return this.receipts;
  }
}
