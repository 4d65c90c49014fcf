import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when the system font scale leaves too little width for side-by-side text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
