import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  CardSkeleton,
  QueryPlaceholder,
  RowsSkeleton,
  Screen,
  StackHeader,
} from '../components';
import {useLoadState, useSignOut} from '../hooks';

/** Shown after sign-in until the account is known. Sign out is the way to another server. */
export function AccountPlaceholder({error}: {error: unknown}): ReactElement {
  const {t} = useTranslation(['common', 'navigation']);
  const query = useLoadState({error});
  const signOut = useSignOut();
  return (
    <>
      <StackHeader title={t('appName')} />
      <Screen>
        <QueryPlaceholder
          query={query}
          skeleton={
            <>
              <CardSkeleton />
              <RowsSkeleton rowCount={4} />
            </>
          }
        />
        {error !== undefined && (
          <Button
            variant="outline"
            label={t('navigation:signOut.action')}
            onPress={signOut}
          />
        )}
      </Screen>
    </>
  );
}
