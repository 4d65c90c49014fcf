import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Card,
  FormScreen,
  Text,
  TextField,
  TextLink,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useAppDispatch, useIsOnline, usePreferences} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {usePlatform} from '../../platform/PlatformContext';
import {parseServerUrl} from '../../services/serverUrl';
import {isServerReachable} from '../../store/serverThunks';

export function ServerAddressScreen({
  navigation,
}: ScreenProps<'ServerAddress'>): ReactElement {
  const {t} = useTranslation(['auth', 'common', 'errors', 'navigation']);
  const dispatch = useAppDispatch();
  const {allowsHttp, defaultServerUrl} = usePlatform().appInfo;
  const {serverUrl, setServerUrl} = usePreferences();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {address: serverUrl},
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function selectServer(url: string): void {
    // Storing null lets an app update change the default address.
    setServerUrl(url === defaultServerUrl ? null : url);
    showToast(t('server.saved'), 'success');
    allowLeaving();
    // The user may have left during a slow check.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submit = handleSubmit(async ({address}) => {
    const result = parseServerUrl(address, allowsHttp);
    if ('errorCode' in result) {
      setError('address', {message: t(`errors:codes.${result.errorCode}`)});
    } else if (await dispatch(isServerReachable(result.url))) {
      selectServer(result.url);
    } else {
      const key = isOnline ? 'server.unreachable' : 'errors:codes.network';
      setError('address', {message: t(key)});
    }
  });

  return (
    <FormScreen submit={{label: t('server.submit'), onPress: submit}}>
      <Card>
        <Text color="textSecondary">{t('server.message')}</Text>
        <TextField
          control={control}
          name="address"
          kind="url"
          label={t('navigation:titles.ServerAddress')}
          placeholder={t('server.placeholder')}
          autoFocus={serverUrl === ''}
        />
      </Card>
      {defaultServerUrl !== '' && serverUrl !== defaultServerUrl && (
        <TextLink
          icon="restore"
          label={t('server.useDefault')}
          onPress={() => selectServer(defaultServerUrl)}
        />
      )}
    </FormScreen>
  );
}
