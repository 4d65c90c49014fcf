import {useWindowDimensions} from 'react-native';

const MIN_FULL_SIZE_HEIGHT = 640;

/** True on phones where a full-size illustration would push text or an action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}
