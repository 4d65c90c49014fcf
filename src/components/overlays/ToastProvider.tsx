import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {makeStyles, radius, spacing} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {OVERLAY_ANIMATION_MS} from './Overlay';

const TOAST_STYLES = {
  success: {icon: 'check-circle', durationMs: 3_000},
  error: {icon: 'alert-circle', durationMs: 6_000},
} as const;

type ToastKind = keyof typeof TOAST_STYLES;
type ShowToast = (message: string, kind?: ToastKind) => void;

interface ToastContent {
  message: string;
  kind: ToastKind;
}

const ToastContext = createContext<ShowToast | null>(null);

/** Covers the header, so that the balance or warning below it stays readable. Touches pass through. */
function Toast({message, kind}: ToastContent): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={[styles.container, {top}]}>
      <Animated.View
        entering={FadeInUp.duration(OVERLAY_ANIMATION_MS)}
        style={styles.toast}>
        <Icon
          name={TOAST_STYLES[kind].icon}
          size={20}
          color="onInverseSurface"
        />
        <Text weight="Medium" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setContent({message, kind});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!content) {
      return;
    }
    const timer = setTimeout(
      () => setContent(null),
      TOAST_STYLES[content.kind].durationMs,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={showToast}>
      {children}
      {content && <Toast key={content.message} {...content} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

const useStyles = makeStyles(({colors}) => ({
  container: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
  message: {flexShrink: 1},
}));
