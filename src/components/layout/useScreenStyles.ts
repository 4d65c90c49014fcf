import {makeStyles, spacing} from '../../theme';

export const useScreenStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.md},
}));
