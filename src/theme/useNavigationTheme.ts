import type {Theme} from '@react-navigation/native';
import {useTheme} from '@rneui/themed';
import {useMemo} from 'react';

export function useNavigationTheme(): Theme {
  const {mode, colors, typography} = useTheme().theme;
  const {fonts} = typography;
  return useMemo(
    () => ({
      dark: mode === 'dark',
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.dangerFill,
      },
      fonts: {
        regular: {fontFamily: fonts.Regular, fontWeight: 'normal'},
        medium: {fontFamily: fonts.Medium, fontWeight: 'normal'},
        bold: {fontFamily: fonts.SemiBold, fontWeight: 'normal'},
        heavy: {fontFamily: fonts.Bold, fontWeight: 'normal'},
      },
    }),
    [mode, colors, fonts],
  );
}
