import {getCalendarDate} from '../../domain/dates';
import type {Id, Timestamp} from '../../domain/records/common';
import type {Formatter} from '../../i18n/formatter';
import {tensionUnitMessages} from '../../i18n/vocabulary';
import {selectMistakenReadingIds} from '../../store/inspections/corrections';
import {selectRigWithHistory} from '../../store/rig/rig';
import type {RootState} from '../../store/types';
import {createComponentNameCache} from './componentNames';
import {valueMessages} from './messages';
import type {CsvRow, CsvTable} from './writeCsv';

const COLUMNS = [
  'boat',
  'date',
  'component',
  'measurement',
  'value',
  'unit',
  'gauge',
  'retuned',
  'mistaken',
  'inspectionId',
  'componentId',
] as const;

const DIAMETER_DECIMAL_COUNT = 3;

interface Measurement {
  boatId: Id;
  componentId: Id;
  takenAt: Timestamp;
  getCells: () => CsvRow;
}

const listTensions = (
  state: RootState,
  {formatText}: Formatter,
): Measurement[] => {
  const mistakenIds = selectMistakenReadingIds(state);
  const yesText = formatText(valueMessages.yes);
  return Object.values(state.tensionReadings).map(reading => ({
    ...reading,
    getCells: () => ({
      measurement: formatText(valueMessages.tension),
      value: reading.value,
      unit: formatText(tensionUnitMessages[reading.unit]),
      gauge: reading.gaugeName,
      retuned: reading.retuned ? yesText : undefined,
      mistaken: mistakenIds.has(reading.id) ? yesText : undefined,
      inspectionId: reading.inspectionId,
    }),
  }));
};

const listDiameters = (
  state: RootState,
  {formatText}: Formatter,
): Measurement[] =>
  Object.values(state.inspections).flatMap(({id, boatId, answers}) =>
    answers.flatMap(({answeredAt, diameters = []}) =>
      diameters.map(({componentId, diameter}) => ({
        boatId,
        componentId,
        takenAt: answeredAt,
        getCells: () => ({
          measurement: formatText(valueMessages.diameter),
          value: Number(diameter.millimeters.toFixed(DIAMETER_DECIMAL_COUNT)),
          unit: formatText(valueMessages.millimeters),
          inspectionId: id,
        }),
      })),
    ),
  );

export const createReadingsTable = (
  state: RootState,
  formatter: Formatter,
): CsvTable => {
  const getComponentName = createComponentNameCache(formatter);
  return {
    columns: COLUMNS,
    rowSources: [
      ...listTensions(state, formatter),
      ...listDiameters(state, formatter),
    ]
      .map(measurement => ({
        measurement,
        time: Date.parse(measurement.takenAt),
      }))
      .sort((left, right) => left.time - right.time)
      .map(({measurement: {boatId, componentId, takenAt, getCells}}) => () => [
        {
          boat: state.boats[boatId]?.name,
          date: getCalendarDate(takenAt),
          component: getComponentName(
            selectRigWithHistory(state, boatId),
            componentId,
          ),
          componentId,
          ...getCells(),
        },
      ]),
  };
};
