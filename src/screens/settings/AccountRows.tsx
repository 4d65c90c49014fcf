import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup, SettingsRow} from '../../components';
import {useSignOut} from '../../hooks';
import {useOpenDeletionRequest} from './deletionRequest';

/** What every signed-in user can do, with or without access to a business. */
export function AccountRows(): ReactElement {
  const {t} = useTranslation(['navigation', 'deletion']);
  const navigation = useNavigation();
  const signOut = useSignOut();
  const request = useOpenDeletionRequest();
  return (
    <RowGroup>
      <SettingsRow
        icon="trash-can-outline"
        label={t(request ? 'deletion:openRequest' : 'titles.DataDeletion')}
        onPress={() => navigation.navigate('DataDeletion')}
      />
      <SettingsRow
        isDestructive
        icon="logout"
        label={t('signOut.action')}
        onPress={signOut}
      />
    </RowGroup>
  );
}
