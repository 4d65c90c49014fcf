import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Icon, SettingsRow, useSingleFlight} from '../../components';
import {useTheme} from '../../theme';

export function BillsRow({
  onExport,
}: {
  onExport: () => Promise<void>;
}): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const {colors} = useTheme().theme;
  const {run, isRunning} = useSingleFlight(onExport);
  return (
    <SettingsRow
      icon="folder-zip-outline"
      label={t('export.bills')}
      description={t('export.billsDescription')}
      onPress={run}
      trailing={
        isRunning ? (
          <ActivityIndicator
            aria-label={t('common:states.loading')}
            color={colors.link}
          />
        ) : (
          <Icon name="download" size={22} color="link" />
        )
      }
    />
  );
}
