import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {makeStyles, sizes, spacing} from '../../theme';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';

interface StackHeaderProps {
  title: string;
  onBack?: () => void;
  /** Controls or text in the `onPrimary` colour. */
  right?: ReactNode;
}

export function StackHeader({
  title,
  onBack,
  right,
}: StackHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top}]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            color="onPrimary"
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        <Text
          role="heading"
          variant="header"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={[styles.title, !onBack && styles.leadingTitle]}>
          {title}
        </Text>
        {right}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {backgroundColor: colors.primary},
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1, marginRight: spacing.sm},
  leadingTitle: {marginLeft: spacing.md},
}));
