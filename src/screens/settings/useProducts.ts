import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoadState} from '../../components';
import {useIsOnline} from '../../hooks';
import type {BillingProduct} from '../../platform/billing';
import {usePlatform} from '../../platform/PlatformContext';

/** The store's plans. `data` is empty when store billing is unavailable. */
export function useProducts(): LoadState<BillingProduct[]> {
  const {t} = useTranslation('plan');
  const {billing} = usePlatform();
  const isOnline = useIsOnline();
  const [products, setProducts] = useState<BillingProduct[]>();
  const [hasFailed, setHasFailed] = useState(false);

  const loadProducts = useCallback(
    () => billing.getProducts().then(setProducts, () => setHasFailed(true)),
    [billing],
  );

  useEffect(() => {
    loadProducts();
  }, [loadProducts, isOnline]);

  return {
    data: products,
    errorMessage: hasFailed && !products ? t('errors.products') : undefined,
    isOffline: !isOnline,
    refetch: loadProducts,
  };
}
