import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  OptionSheet,
  RowGroup,
  SettingsRow,
  useToast,
  type SheetControlProps,
} from '../components';
import {
  useIsOnline,
  useMembership,
  useSession,
  useSwitchBusiness,
} from '../hooks';

export function BusinessSheet(sheetProps: SheetControlProps): ReactElement {
  const {t} = useTranslation(['navigation', 'common']);
  const navigation = useNavigation();
  const memberships = useSession().account?.memberships ?? [];
  const selectedId = useMembership().organization.id;
  const isOnline = useIsOnline();
  const switchBusiness = useSwitchBusiness();
  const showToast = useToast();

  function selectBusiness(organizationId: string): void {
    if (organizationId === selectedId) {
      return;
    }
    // Only the selected business is stored, so a switch would leave no home screen.
    if (isOnline) {
      switchBusiness(organizationId);
    } else {
      showToast(t('switcher.offline'), 'error');
    }
  }

  function openCreateBusiness(): void {
    sheetProps.onClose();
    navigation.navigate('CreateBusiness');
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('switcher.title')}
      options={memberships.map(({organization, role, active}) => ({
        value: organization.id,
        label: organization.name,
        description: active
          ? t(`common:role.${role}`)
          : t('switcher.accessEnded'),
        icon: 'storefront-outline',
      }))}
      selectedValue={selectedId}
      onSelect={selectBusiness}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label={t('switcher.create')}
          onPress={openCreateBusiness}
        />
      }
    />
  );
}

/** The switcher for a screen without the tab header. */
export function BusinessSwitcherRow(): ReactElement {
  const {t} = useTranslation('navigation');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="storefront-outline"
          label={t('switcher.title')}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <BusinessSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
