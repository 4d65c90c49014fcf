import {PieChart} from 'echarts/charts';
import {init, use as registerExtensions, type EChartsType} from 'echarts/core';
import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';

import type {ChartSurfaceProps} from './charts';

registerExtensions([PieChart]);

/**
 * Draws `option` on the element that receives the returned ref. The caller
 * registers an SVG renderer that suits the element.
 */
export function usePieChart<Surface>({
  option,
  width,
  height,
  onPressItem,
}: ChartSurfaceProps): RefObject<Surface | null> {
  const surfaceRef = useRef<Surface>(null);
  const chartRef = useRef<EChartsType>(null);
  const handlePress = useEffectEvent(onPressItem);

  useEffect(() => {
    const chart = init(surfaceRef.current as HTMLElement, null, {
      renderer: 'svg',
      width,
      height,
    });
    chart.on('click', event => handlePress(event.dataIndex));
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  // A new width or height creates an empty chart, which needs the option again.
  useEffect(() => {
    chartRef.current?.setOption(option, {notMerge: true});
  }, [option, width, height]);

  return surfaceRef;
}
