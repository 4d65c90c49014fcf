import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {makeStyles, spacing} from '../../theme';
import {useBottomInset} from './useBottomInset';

/** The bar that holds a screen's main actions, above the home indicator. */
export function Footer({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[styles.footer, {paddingBottom}]}>{children}</View>;
}

const useStyles = makeStyles(({colors}) => ({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
