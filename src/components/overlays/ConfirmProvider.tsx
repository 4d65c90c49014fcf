import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';

import {
  ConfirmDialog,
  type ConfirmDialogProps,
  type ConfirmOptions,
} from './ConfirmDialog';
import {DialogContext} from './DialogContext';
import {Overlay} from './Overlay';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmContextValue {
  confirm: Confirm;
  /** Takes the dialog's rendering over from the provider. Returns the function that hands it back. */
  registerHost: () => () => void;
}

const ConfirmContext = createContext<ConfirmContextValue | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);
  const [hostCount, setHostCount] = useState(0);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const controls = useMemo<ConfirmContextValue>(
    () => ({
      confirm(options) {
        // A replaced question counts as cancelled, so that its caller does not wait forever.
        resolveRef.current?.(false);
        Keyboard.dismiss();
        return new Promise(resolve => {
          resolveRef.current = resolve;
          setDialog({
            ...options,
            onAnswer(isConfirmed) {
              setDialog(null);
              resolve(isConfirmed);
            },
          });
        });
      },
      registerHost() {
        setHostCount(count => count + 1);
        return () => setHostCount(count => count - 1);
      },
    }),
    [],
  );

  return (
    <ConfirmContext value={controls}>
      <DialogContext value={dialog}>{children}</DialogContext>
      {dialog && hostCount === 0 && (
        <Overlay position="center" onClose={() => dialog.onAnswer(false)}>
          <ConfirmDialog {...dialog} />
        </Overlay>
      )}
    </ConfirmContext>
  );
}

function useConfirmContext(): ConfirmContextValue {
  const context = useContext(ConfirmContext);
  if (!context) {
    throw new Error('ConfirmContext requires a ConfirmProvider ancestor');
  }
  return context;
}

/** Returns a function that opens the dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useConfirmContext().confirm;
}

/**
 * Returns the open dialog, for the caller to render in its own modal. iOS does
 * not present a second modal from the same screen, and never retries.
 */
export function useHostedDialog(): ConfirmDialogProps | null {
  const {registerHost} = useConfirmContext();
  useEffect(registerHost, [registerHost]);
  return useContext(DialogContext);
}
