import {createTheme, ThemeProvider} from '@rneui/themed';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import {useLanguage} from '../i18n';
import {darkPalette, lightPalette, type Palette} from './colors';
import {spacing} from './dimensions';
import {createTypography, type Typography} from './typography';

declare module '@rneui/themed' {
  export interface Colors extends Palette {}
  export interface Theme {
    typography: Typography;
  }
}

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface AppThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function AppThemeProvider({
  appearance,
  children,
}: AppThemeProviderProps): ReactElement {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  const language = useLanguage();
  const theme = useMemo(
    () =>
      createTheme({
        mode,
        lightColors: lightPalette,
        darkColors: darkPalette,
        spacing,
        typography: createTypography(language),
      }),
    [mode, language],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
