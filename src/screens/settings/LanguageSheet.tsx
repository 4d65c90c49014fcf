import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {OptionSheet, type SheetControlProps} from '../../components';
import {usePreferences} from '../../hooks';
import {LANGUAGE_NAMES, LANGUAGES} from '../../i18n';

export function LanguageSheet(props: SheetControlProps): ReactElement {
  const {t} = useTranslation('settings');
  const {language, setLanguage} = usePreferences();
  return (
    <OptionSheet
      {...props}
      title={t('language')}
      options={LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
      selectedValue={language}
      onSelect={setLanguage}
    />
  );
}
