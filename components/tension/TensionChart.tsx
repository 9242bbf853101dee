import {useMemo, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {drawTensionChart} from '../../documents/drawTensionChart';
import type {TensionChartData} from '../../domain/tension/chartData';
import {CHART_HEIGHT} from '../../domain/tension/chartGeometry';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {
  formatChartDescription,
  formatChartTitle,
} from '../../i18n/tensionChartText';
import {Drawing} from '../Drawing';
import {Typography} from '../Typography';

const styles = StyleSheet.create({plot: {height: CHART_HEIGHT}});

export const TensionChart: FC<{data: TensionChartData}> = ({data}) => {
  const formatter = useFormatter();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const elements = useMemo(
    () =>
      width > 0 ? drawTensionChart(formatter, data, width, colors) : undefined,
    [colors, data, formatter, width],
  );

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
        {elements && (
          <Drawing elements={elements} width={width} height={CHART_HEIGHT} />
        )}
      </View>
    </View>
  );
};
