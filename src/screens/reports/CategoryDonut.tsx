import {
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Category} from '../../api';
import {Amount, Text} from '../../components';
import type {ChartSurfaceProps} from '../../platform/charts';
import {usePlatform} from '../../platform/PlatformContext';
import {reportIfRejected} from '../../services/errorReporting';
import {CATEGORY_STYLES, useTheme} from '../../theme';
import {formatMoney} from '../../utils';
import type {ReportBreakdown} from './reportBreakdown';

export const DONUT_SIZE = 144;
const MAX_FONT_SCALE = 1.6;
const MAX_FIGURE_FONT_SIZE = 17;
/** The font size times the character count at which a figure fills the hole. */
const FIGURE_CAPACITY = 150;

/** Null while ECharts loads, and if it fails to: the legend states the same figures. */
function useChartSurface(): ComponentType<ChartSurfaceProps> | null {
  const {charts, crashReporter} = usePlatform();
  const [surface, setSurface] =
    useState<ComponentType<ChartSurfaceProps> | null>(null);
  useEffect(() => {
    reportIfRejected(crashReporter, charts.loadSurface()).then(loadedSurface =>
      setSurface(() => loadedSurface),
    );
  }, [charts, crashReporter]);
  return surface;
}

interface CategoryDonutProps {
  breakdown: ReportBreakdown;
  onPressCategory: (category: Category) => void;
}

export function CategoryDonut({
  breakdown: {categories, total, isSpent},
  onPressCategory,
}: CategoryDonutProps): ReactElement {
  const {t} = useTranslation('reports');
  const {colors} = useTheme().theme;
  const ChartSurface = useChartSurface();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const size = DONUT_SIZE * scale;
  const fontSize = Math.min(
    MAX_FIGURE_FONT_SIZE,
    FIGURE_CAPACITY / formatMoney(total).length,
  );

  const option = useMemo(
    () => ({
      animation: false,
      series: [
        {
          type: 'pie',
          radius: ['72%', '100%'],
          minAngle: 4,
          label: {show: false},
          emphasis: {disabled: true},
          itemStyle: {
            borderColor: colors.card,
            borderWidth: categories.length > 1 ? 2 : 0,
          },
          data: categories.map(({category, amount}) => ({
            name: category,
            value: amount,
            itemStyle: {color: colors[CATEGORY_STYLES[category].foreground]},
          })),
        },
      ],
    }),
    [categories, colors],
  );

  return (
    <View style={{width: size, height: size}}>
      <View aria-hidden testID="category-donut" style={StyleSheet.absoluteFill}>
        {ChartSurface && (
          <ChartSurface
            option={option}
            width={size}
            height={size}
            onPressItem={index => onPressCategory(categories[index].category)}
          />
        )}
      </View>
      <View accessible style={styles.hole}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(isSpent ? 'totals.spent' : 'totals.notSpent')}
        </Text>
        <Amount
          testID="report-total"
          value={total}
          variant="section"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{fontSize}}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hole: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
