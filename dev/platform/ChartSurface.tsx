import {PieChart} from 'echarts/charts';
import {init, use as registerModules} from 'echarts/core';
import {SVGRenderer} from 'echarts/renderers';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';

import type {ChartSurfaceProps} from '../../src/platform/charts';

registerModules([PieChart, SVGRenderer]);

export function ChartSurface({
  option,
  width,
  height,
  onPressItem,
}: ChartSurfaceProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const handlePressItem = useEffectEvent(onPressItem);

  useEffect(() => {
    const chart = init(containerRef.current, null, {
      renderer: 'svg',
      width,
      height,
    });
    chart.setOption(option);
    chart.on('click', event => handlePressItem(event.dataIndex));
    return () => chart.dispose();
  }, [option, width, height]);

  return <div ref={containerRef} style={{width, height}} />;
}
