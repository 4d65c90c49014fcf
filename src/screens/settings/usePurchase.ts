import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, useVerifySubscriptionMutation} from '../../api';
import {useMembership} from '../../hooks';
import type {StoreReceipt} from '../../platform/billing';
import {usePlatform} from '../../platform/PlatformContext';

interface Purchase {
  errorMessage: string | undefined;
  /** Present while a paid purchase is unverified. Offer it instead of `buy`. */
  retryVerification?: () => Promise<void>;
  buy(productId: string): Promise<void>;
  restore(): Promise<void>;
}

export function usePurchase(onActivated: () => void): Purchase {
  const {t} = useTranslation('plan');
  const {billing} = usePlatform();
  const organizationId = useMembership().organization.id;
  const [verifySubscription] = useVerifySubscriptionMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [unverifiedReceipt, setUnverifiedReceipt] = useState<StoreReceipt>();

  /** A store account can hold receipts of other businesses, so one success is enough. */
  async function verifyReceipts(receipts: StoreReceipt[]): Promise<boolean> {
    let message = t('errors.nothingToRestore');
    for (const receiptVerification of receipts) {
      const {error} = await verifySubscription({receiptVerification});
      if (!error) {
        setErrorMessage(undefined);
        onActivated();
        return true;
      }
      message = getErrorMessage(error);
    }
    setErrorMessage(message);
    return false;
  }

  async function verifyPaidReceipt(receipt: StoreReceipt): Promise<void> {
    const isVerified = await verifyReceipts([receipt]);
    setUnverifiedReceipt(isVerified ? undefined : receipt);
  }

  async function buy(productId: string): Promise<void> {
    setErrorMessage(undefined);
    await billing.purchase(productId, organizationId).then(
      receipt => receipt && verifyPaidReceipt(receipt),
      () => setErrorMessage(t('errors.purchase')),
    );
  }

  async function restore(): Promise<void> {
    setErrorMessage(undefined);
    await billing
      .restore()
      .then(verifyReceipts, () => setErrorMessage(t('errors.restore')));
  }

  return {
    errorMessage,
    retryVerification:
      unverifiedReceipt && (() => verifyPaidReceipt(unverifiedReceipt)),
    buy,
    restore,
  };
}
