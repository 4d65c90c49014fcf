import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {makeStyles, radius, spacing} from '../../theme';
import {Button} from '../basics/Button';
import {Text} from '../basics/Text';
import {OVERLAY_ANIMATION_MS} from './Overlay';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Animated.View
      testID="confirm-dialog"
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.stack}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </ScrollView>
      <View style={styles.stack}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="tonal"
          onPress={() => onAnswer(false)}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '80%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    // In the dark theme, the scrim alone does not separate the dialog from the cards behind it.
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  stack: {gap: spacing.sm},
}));
