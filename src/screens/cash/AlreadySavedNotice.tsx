import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {CashAssignmentResponse} from '../../api';
import {Button, EmptyState, Screen} from '../../components';
import {formatMoney} from '../../utils';

interface AlreadySavedNoticeProps {
  cash: CashAssignmentResponse;
  allowLeaving: () => void;
}

/** Replaces a form whose request failed on the phone although the server stored it. */
export function AlreadySavedNotice({
  cash,
  allowLeaving,
}: AlreadySavedNoticeProps): ReactElement {
  const {t} = useTranslation(['cash', 'common']);
  const navigation = useNavigation();

  useEffect(() => {
    allowLeaving();
    Keyboard.dismiss();
  }, [allowLeaving]);

  function openRecord(): void {
    navigation.dispatch(
      StackActions.popTo('CashDetail', {cashAssignmentId: cash.id}),
    );
  }

  return (
    <Screen
      footer={
        <>
          <Button
            variant="outline"
            label={t('alreadySaved.open')}
            onPress={openRecord}
          />
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        </>
      }>
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t('alreadySaved.title', {amount: formatMoney(cash.amount)})}
        message={t('alreadySaved.message')}
      />
    </Screen>
  );
}
