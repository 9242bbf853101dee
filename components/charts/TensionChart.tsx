import {useMemo, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import type {TensionChartData} from '../../domain/tension/chartData';
import {
  CHART_FONT_SIZE,
  CHART_HEIGHT,
  layoutChart,
} from '../../domain/tension/chartGeometry';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {
  createChartText,
  formatChartDescription,
  formatChartTitle,
} from '../../i18n/tensionChartText';
import {Typography} from '../Typography';

const styles = StyleSheet.create({plot: {height: CHART_HEIGHT}});

export const TensionChart: FC<{data: TensionChartData}> = ({data}) => {
  const formatter = useFormatter();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () =>
      width > 0
        ? layoutChart(data, width, createChartText(formatter))
        : undefined,
    [data, formatter, width],
  );
  const colorsByRole = {
    grid: colors.divider,
    firstLine: colors.action,
    secondLine: colors.text,
    flag: colors.alert,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={formatChartDescription(formatter, data)}>
      <Typography variant="label">
        {formatChartTitle(formatter, data)}
      </Typography>
      <View
        style={styles.plot}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        {geometry && (
          <Svg width={width} height={CHART_HEIGHT}>
            {geometry.shapes.map((shape, index) => (
              <Path
                key={index}
                d={shape.path}
                fill={shape.isFilled ? colorsByRole[shape.role] : 'none'}
                stroke={colorsByRole[shape.role]}
                strokeDasharray={shape.dashArray}
                strokeLinejoin="round"
                strokeWidth={shape.strokeWidth}
              />
            ))}
            {geometry.labels.map(({x, y, anchor, text}, index) => (
              <Text
                key={index}
                x={x}
                y={y}
                fill={colors.secondaryText}
                fontFamily="sans-serif"
                fontSize={CHART_FONT_SIZE}
                textAnchor={anchor}>
                {text}
              </Text>
            ))}
          </Svg>
        )}
      </View>
    </View>
  );
};
