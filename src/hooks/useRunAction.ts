import {getErrorMessage} from '../api';
import {useToast} from '../components';

type RunAction = (
  action: Promise<unknown>,
  successMessage?: string,
) => Promise<boolean>;

/** Reports the outcome of a one-tap action in a toast, and resolves to whether it succeeded. */
export function useRunAction(): RunAction {
  const showToast = useToast();
  return async (action, successMessage) => {
    try {
      await action;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    }
    if (successMessage !== undefined) {
      showToast(successMessage, 'success');
    }
    return true;
  };
}
