// The package root would also import Skia.
import SvgChart, {SVGRenderer} from '@wuba/react-native-echarts/svgChart';
import {use as registerExtensions} from 'echarts/core';
import type {ComponentRef, ReactElement} from 'react';

import type {ChartSurfaceProps} from '../charts';
import {usePieChart} from '../usePieChart';

registerExtensions([SVGRenderer]);

export function PieSurface(props: ChartSurfaceProps): ReactElement {
  const surfaceRef = usePieChart<ComponentRef<typeof SvgChart>>(props);
  return <SvgChart ref={surfaceRef} />;
}
