import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';

import {makeStyles} from '../../theme';

export const OVERLAY_ANIMATION_MS = 180;

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
  position: 'center' | 'bottom';
}

/**
 * A modal layer over a scrim. It has no exit animation, because iOS refuses to
 * present the next modal while the previous one is still animating out.
 */
export function Overlay({
  onClose,
  children,
  position,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}>
      <Animated.View
        entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={() => onClose()}
        style={styles[position]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  scrim: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.scrim,
  },
  center: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  bottom: {flex: 1, justifyContent: 'flex-end'},
}));
