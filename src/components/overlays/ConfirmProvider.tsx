import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {makeStyles, radius, spacing} from '../../theme';
import {Button} from '../basics/Button';
import {Text} from '../basics/Text';
import {IsConfirmOpenContext} from './IsConfirmOpenContext';
import {Overlay, OVERLAY_ANIMATION_MS} from './Overlay';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

function ConfirmDialog({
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
    <Overlay onClose={() => onAnswer(false)} style={styles.overlay}>
      <Animated.View
        testID="confirm-dialog"
        entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
        style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.stack}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary">{message}</Text>
          )}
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
    </Overlay>
  );
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A replaced question counts as cancelled, so that its caller does not wait forever.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <IsConfirmOpenContext value={options !== null}>
        {children}
      </IsConfirmOpenContext>
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens the dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirm;
}

const useStyles = makeStyles(({colors}) => ({
  overlay: {alignItems: 'center', justifyContent: 'center'},
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '80%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  stack: {gap: spacing.sm},
}));
