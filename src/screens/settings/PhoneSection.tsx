import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  OptionSheet,
  RowGroup,
  SectionHeader,
  SettingsRow,
} from '../../components';
import {usePreferences} from '../../hooks';
import {LANGUAGE_NAMES} from '../../i18n';
import {APPEARANCES} from '../../theme';
import {LanguageSheet} from './LanguageSheet';

const APPEARANCE_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function PhoneSection(): ReactElement {
  const {t} = useTranslation('settings');
  const {language, appearance, setAppearance} = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <SectionHeader title={t('sections.phone')} />
      <RowGroup>
        <SettingsRow
          icon="translate"
          label={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="theme-light-dark"
          label={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </RowGroup>
      <LanguageSheet
        isVisible={openSheet === 'language'}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'appearance'}
        onClose={closeSheet}
        title={t('appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          icon: APPEARANCE_ICONS[value],
          label: t(`appearance.${value}`),
        }))}
        selectedValue={appearance}
        onSelect={setAppearance}
      />
    </>
  );
}
