import {useMemo, type FC} from 'react';
import {listChartData} from '../../domain/tension/chartData';
import type {ComponentSeries} from '../../domain/tension/series';
import {Stack} from '../layout/Stack';
import {TensionChart} from './TensionChart';

/** One chart per scale, for a stay or a port and starboard pair. */
export const SeriesCharts: FC<{stays: readonly ComponentSeries[]}> = ({
  stays,
}) => {
  const charts = useMemo(() => listChartData(stays), [stays]);
  return (
    <Stack>
      {charts.map(data => (
        <TensionChart key={data.scaleKey} data={data} />
      ))}
    </Stack>
  );
};
