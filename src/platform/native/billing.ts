import type {Billing} from '../billing';

/** No store billing library is linked. With no products, the subscribe screen shows the operator's contact. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  restore: async () => [],
  async purchase(id) {
    throw new Error(`Cannot purchase ${id}: store billing is unavailable`);
  },
};
