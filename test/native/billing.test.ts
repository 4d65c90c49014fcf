import {unavailableBilling} from '../../src/platform/native/billing';

test('the phone offers no products', async () => {
  expect(await unavailableBilling.getProducts()).toEqual([]);
});

test('the phone restores no purchase', async () => {
  expect(await unavailableBilling.restore()).toEqual([]);
});

test('a purchase is refused as unavailable', async () => {
  await expect(
    unavailableBilling.purchase('monthly', 'organization'),
  ).rejects.toThrow('unavailable');
});
