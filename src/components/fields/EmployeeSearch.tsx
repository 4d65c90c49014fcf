import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {makeStyles, radius, sizes, spacing} from '../../theme';
import {MAX_NAME_LENGTH} from '../../utils';
import {Icon} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {Input} from './Input';

/** A shorter list fits the screen, and gets no search field. */
export const MIN_SEARCHABLE_COUNT = 9;

interface EmployeeSearchProps {
  value: string;
  onChange: (value: string) => void;
}

export function EmployeeSearch({
  value,
  onChange,
}: EmployeeSearchProps): ReactElement {
  const {t} = useTranslation('members');
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="magnify" size={22} />
      <Input
        aria-label={t('home.search')}
        placeholder={t('home.search')}
        inputMode="search"
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('home.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  input: {flex: 1, minHeight: sizes.touchTarget},
}));
