import {FakeBilling} from '../../test/fakes/billing';

/** When this item is set, the store has no products, as on a phone without store billing. */
export const NO_BILLING_STORAGE_KEY = 'no-billing';

export function createBilling(): FakeBilling {
  const billing = new FakeBilling();
  if (localStorage.getItem(NO_BILLING_STORAGE_KEY)) {
    billing.products = [];
  }
  return billing;
}
