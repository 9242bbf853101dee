import fc from 'fast-check';
import {createComponentSeries} from '../../testing/tension';
import {listChartData} from './chartData';
import {CHART_HEIGHT, layoutChart} from './chartGeometry';

const WIDTH = 288;
const CHART_TEXT = {
  formatValue: String,
  formatDate: ({date, precision}) =>
    date.slice(0, {year: 4, month: 7, day: 10}[precision]),
  formatSide: side => side,
  flagLabel: 'Flagged',
};

const layoutSeries = inputs =>
  layoutChart(
    listChartData([createComponentSeries('center', inputs)])[0],
    WIDTH,
    CHART_TEXT,
  );

const listVertices = ({shapes}) =>
  shapes
    .find(({role}) => role === 'firstLine')
    .path.slice(1)
    .split('L')
    .map(vertex => vertex.split(' ').map(Number));

describe('listChartData', () => {
  test('charts each gauge apart from forces, latest first', () => {
    const stay = createComponentSeries('port', [
      {value: 30, gaugeName: 'Mine'},
      {value: 450, unit: 'kg'},
      {value: 25, gaugeName: 'Yard'},
    ]);
    expect(
      listChartData([stay]).map(chart => chart.gaugeName ?? chart.unit),
    ).toEqual(['Yard', 'kg', 'Mine']);
  });

  test("converts forces to the latest reading's unit", () => {
    const stay = createComponentSeries('port', [
      {value: 1000, unit: 'lbf'},
      {value: 450, unit: 'kg'},
    ]);
    expect(listChartData([stay])[0].lines[0].points[0].value).toBeCloseTo(
      453.59,
    );
  });

  test('puts port and starboard on one chart', () => {
    const stays = [
      createComponentSeries('port', [30]),
      createComponentSeries('starboard', [31]),
    ];
    expect(listChartData(stays)).toMatchObject([
      {lines: [{side: 'port'}, {side: 'starboard'}]},
    ]);
  });

  test('omits mistaken readings', () => {
    const stay = createComponentSeries('port', [30, 3], {
      mistakenReadingIds: new Set(['reading-1']),
    });
    expect(listChartData([stay])[0].lines[0].points).toHaveLength(1);
  });
});

describe('layoutChart', () => {
  test('spaces points by the time between them', () => {
    const geometry = layoutSeries([
      30,
      29,
      {value: 28, takenAt: '2024-05-01T12:00:00.000Z'},
    ]);
    const [[firstX], [secondX], [thirdX]] = listVertices(geometry);
    expect((thirdX - secondX) / (secondX - firstX)).toBeCloseTo(3, 1);
  });

  test('rings only the flagged point', () => {
    const geometry = layoutSeries([30, 25, 25]);
    const {path} = geometry.shapes.find(({role}) => role === 'flag');
    expect(path.match(/M[\d. ]+/g)).toEqual([
      `M${listVertices(geometry)[1]
        .map(value => value.toFixed(1))
        .join(' ')}`,
    ]);
  });

  test('labels a span of years by year', () => {
    const texts = layoutSeries([30, 29, 28, 27]).labels.map(({text}) => text);
    expect(texts).toEqual(expect.arrayContaining(['2021', '2022', '2023']));
  });

  test('labels a single reading with its day', () => {
    expect(layoutSeries([30]).labels.map(({text}) => text)).toContain(
      '2020-05-01',
    );
  });

  test('keeps every point inside the chart', () => {
    const property = fc.property(
      fc.array(fc.nat(100), {minLength: 1}),
      values => {
        const outsideVertices = listVertices(layoutSeries(values)).filter(
          ([x, y]) => !(x > 0 && x < WIDTH && y > 0 && y < CHART_HEIGHT),
        );
        expect(outsideVertices).toEqual([]);
      },
    );
    fc.assert(property, {seed: 1});
  });
});
