export {makeStyles, useTheme} from '@rneui/themed';

export {
  APPEARANCES,
  AppThemeProvider,
  type Appearance,
} from './AppThemeProvider';
export {CATEGORIES, CATEGORY_STYLES} from './categories';
export {TONE_COLORS, type ColorName, type Tone} from './colors';
export {radius, sizes, spacing} from './dimensions';
export {
  COUNT_FONT_FAMILY,
  type FontWeight,
  type TextVariant,
} from './typography';
export {useNavigationTheme} from './useNavigationTheme';
