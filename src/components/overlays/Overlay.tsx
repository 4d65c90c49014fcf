import type {ReactElement, ReactNode} from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';

import {makeStyles} from '../../theme';

export const OVERLAY_ANIMATION_MS = 180;

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/**
 * A modal layer over a scrim. It has no exit animation, because iOS refuses to
 * present the next modal while the previous one is still animating out.
 */
export function Overlay({
  onClose,
  children,
  style,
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
        style={[styles.container, style]}>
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
  container: {flex: 1},
}));
