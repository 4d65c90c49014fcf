import {useNavigation, StackActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Card, Text} from '../../components';

export function ExportFirstCard(): ReactElement {
  const {t} = useTranslation('deletion');
  const navigation = useNavigation();
  return (
    <Card title={t('export.title')}>
      <Text color="textSecondary">{t('export.message')}</Text>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('export.action')}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Reports'}))
        }
      />
    </Card>
  );
}
