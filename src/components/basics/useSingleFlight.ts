import {useContext, useRef, useState} from 'react';

import {DialogContext} from '../overlays/DialogContext';

interface SingleFlight {
  run: () => Promise<void>;
  /** False while a confirm dialog is open, when `action` only awaits the user's answer. */
  isRunning: boolean;
}

/** Wraps `action` so that calls are ignored while the promise that it returned is pending. */
export function useSingleFlight(action: () => unknown): SingleFlight {
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const isConfirmOpen = useContext(DialogContext) !== null;

  async function run(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning: isRunning && !isConfirmOpen};
}
