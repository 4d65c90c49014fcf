import {getErrorMessage, toApiError} from '../../api';

/** Returns undefined for an expired plan, which `PlanGate` explains for as long as it lasts. */
export function getFailureMessage(error: unknown): string | undefined {
  return toApiError(error).code === 'plan_expired'
    ? undefined
    : getErrorMessage(error);
}
