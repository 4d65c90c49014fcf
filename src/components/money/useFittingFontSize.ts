import {useWindowDimensions} from 'react-native';

import {spacing} from '../../theme';

const MIN_FONT_SIZE = 20;
const DIGIT_WIDTH_EM = 0.64;
const CARD_INSET = 2 * (spacing.md + spacing.lg);

/** Returns the largest size, up to `maxFontSize`, at which the bold figure `text` fits a card. */
export function useFittingFontSize(text: string, maxFontSize: number): number {
  const availableWidth = useWindowDimensions().width - CARD_INSET;
  const fontSize = Math.floor(availableWidth / (text.length * DIGIT_WIDTH_EM));
  return Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fontSize));
}
