import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {makeStyles, radius, spacing} from '../../theme';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {ConfirmDialog} from './ConfirmDialog';
import {useHostedDialog} from './ConfirmProvider';
import {Overlay, OVERLAY_ANIMATION_MS} from './Overlay';

export interface SheetControlProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

function SheetOverlay({
  onClose,
  title,
  children,
  footer,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const dialog = useHostedDialog();
  return (
    <Overlay
      position={dialog ? 'center' : 'bottom'}
      onClose={dialog ? () => dialog.onAnswer(false) : onClose}>
      {dialog && <ConfirmDialog {...dialog} />}
      <Animated.View
        entering={FadeInDown.duration(OVERLAY_ANIMATION_MS)}
        style={[
          styles.sheet,
          dialog && styles.hidden,
          {marginTop: top + spacing.xl, paddingBottom: bottom + spacing.md},
        ]}>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

/** A bottom sheet. Its children unmount when it closes. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A modal would stay above a screen that opens after it, such as the record of a tapped alert.
  const isFocused = useIsFocused();
  return props.isVisible && isFocused ? <SheetOverlay {...props} /> : null;
}

const useStyles = makeStyles(({colors}) => ({
  hidden: {display: 'none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: {flex: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
}));
