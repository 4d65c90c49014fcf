import type {ComponentType} from 'react';
import type {EChartsCoreOption} from 'echarts/core';

export interface ChartSurfaceProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
  onPressItem(dataIndex: number): void;
}

export interface Charts {
  /** Evaluates ECharts on first use, which keeps it out of app start-up. */
  loadSurface(): Promise<ComponentType<ChartSurfaceProps>>;
}
