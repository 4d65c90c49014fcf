import {use as registerExtensions} from 'echarts/core';
import {SVGRenderer} from 'echarts/renderers';
import type {ReactElement} from 'react';

import type {ChartSurfaceProps} from '../../src/platform/charts';
import {usePieChart} from '../../src/platform/usePieChart';

registerExtensions([SVGRenderer]);

export function ChartSurface(props: ChartSurfaceProps): ReactElement {
  const surfaceRef = usePieChart<HTMLDivElement>(props);
  return <div ref={surfaceRef} />;
}
