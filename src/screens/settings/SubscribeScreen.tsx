import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  Button,
  OfflineBanner,
  QueryPlaceholder,
  RowsSkeleton,
  Screen,
  Text,
  TextLink,
  useToast,
} from '../../components';
import {useIsOnline, useMembership, useScreenTitle} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {OperatorContactCard} from './OperatorContactCard';
import {PlanOverview} from './PlanOverview';
import {ProductPicker} from './ProductPicker';
import {useProducts} from './useProducts';
import {usePurchase} from './usePurchase';

export function SubscribeScreen({
  navigation,
}: ScreenProps<'Subscribe'>): ReactElement {
  const {t} = useTranslation('plan');
  const status = useMembership().organization.plan_status;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const productsQuery = useProducts();
  const [selectedId, setSelectedId] = useState<string>();
  const {errorMessage, retryVerification, buy, restore} = usePurchase(() => {
    showToast(t('activated'), 'success');
    // The user may have left while the store was answering.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const products = productsQuery.data;
  const productId = selectedId ?? products?.[0]?.id;
  const isActive = status === 'active';
  const canBuy = !isActive && !retryVerification && productId !== undefined;

  useScreenTitle(t(isActive ? 'active.screenTitle' : 'subscribe'));

  const actions = !isActive && (
    <>
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      {retryVerification && (
        <Button label={t('unverified.action')} onPress={retryVerification} />
      )}
      {canBuy && (
        <Button
          label={t('subscribe')}
          disabled={!isOnline}
          onPress={() => buy(productId)}
        />
      )}
      <Button
        variant="tonal"
        label={t(status === 'expired' ? 'expired.continue' : 'notNow')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen footer={actions}>
      {canBuy && !isOnline && <OfflineBanner message={t('offline')} />}
      {retryVerification && !isActive ? (
        <>
          <Banner
            tone="warning"
            title={t('unverified.title')}
            message={t('unverified.message')}
          />
          <OperatorContactCard
            title={t('contact.helpTitle')}
            message={t('contact.helpMessage')}
          />
        </>
      ) : (
        <PlanOverview />
      )}
      {!products && !isActive && (
        <QueryPlaceholder
          query={productsQuery}
          skeleton={<RowsSkeleton rowCount={2} />}
        />
      )}
      {products?.length === 0 && (
        <OperatorContactCard
          title={t(isActive ? 'contact.extendTitle' : 'contact.title')}
          message={t('contact.message')}
        />
      )}
      {canBuy && products && (
        <>
          <ProductPicker
            products={products}
            selectedId={productId}
            onSelect={setSelectedId}
          />
          <TextLink label={t('restore')} onPress={restore} />
        </>
      )}
      {productId !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('storeTerms')}
        </Text>
      )}
    </Screen>
  );
}
