import {View} from 'react-native';

import type {ChartSurfaceProps} from '../../src/platform/charts';

/** Exposes its props: `fireEvent(screen.getByTestId('chart'), 'pressItem', 0)`. */
export function FakeChartSurface(props: ChartSurfaceProps) {
  return <View testID="chart" {...props} />;
}
