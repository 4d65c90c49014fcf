import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useTheme} from '../../theme';
import {useSingleFlight} from '../basics/useSingleFlight';

/** The spinner follows the user's pull only, so a background refetch does not move the content. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme().theme;
  const {run, isRunning} = useSingleFlight(async () => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={run}
        colors={[colors.link]}
        tintColor={colors.link}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
