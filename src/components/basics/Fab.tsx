import type {ReactElement} from 'react';

import {makeStyles, radius, spacing} from '../../theme';
import {useBottomInset} from '../layout/useBottomInset';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const FAB_HEIGHT = 56;

/** The space that scrolling content leaves below itself, so that its end clears the button. */
export const FAB_CLEARANCE = FAB_HEIGHT + spacing.xl;

export function Fab({label, onPress, icon = 'plus'}: Action): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, {bottom}]}>
      <Icon name={icon} color="onPrimary" />
      <Text variant="section" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    height: FAB_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
}));
