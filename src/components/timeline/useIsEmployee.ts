import {useAppSelector} from '../../hooks';
import {selectMembership} from '../../store/selectors';

/** Selects only the role, so that a refetched membership re-renders no row. */
export function useIsEmployee(): boolean {
  return useAppSelector(state => selectMembership(state)?.role === 'employee');
}
