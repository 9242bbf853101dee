import type {ReadingChange} from '../../domain/records/tension';
import type {
  InspectionReport,
  ReportReading,
  RigReport,
} from '../../domain/reports/types';
import {createMessages} from '../../i18n/createMessages';
import {formatDiameterChange} from '../../i18n/diameterText';
import type {Formatter} from '../../i18n/formatter';
import {joinDetails} from '../../i18n/joinText';
import {
  formatChange,
  formatSinceBaseline,
  formatTension,
  formatTensionWithLoad,
} from '../../i18n/tensionText';
import type {Block, Cell} from '../model';
import {createSection, createTable, type ColumnDefinition} from './blocks';
import {findReportComponent, formatSubject} from './reportText';

const messages = createMessages('reportMeasurements', {
  readings: 'Tension readings',
  diameters: 'Diameters',
  firstReading: 'No earlier reading on this scale',
  flagged: '{change} (flagged)',
  retuned: 'Retuned',
});

const READING_COLUMNS: ColumnDefinition[] = [
  {name: 'component', weight: 18},
  {name: 'reading', weight: 22},
  {name: 'previous', weight: 15, isSecondary: true},
  {name: 'change', weight: 45, isSecondary: true},
];

const DIAMETER_COLUMNS: ColumnDefinition[] = [
  {name: 'component', weight: 18},
  {name: 'measured', weight: 22},
  {name: 'change', weight: 60, isSecondary: true},
];

const createChangeCell = (
  formatter: Formatter,
  {sincePrevious, sinceBaseline}: ReportReading,
): Cell => {
  const appendFlag = (text: string, {isFlagged}: ReadingChange): string =>
    isFlagged ? formatter.formatText(messages.flagged, {change: text}) : text;
  return {
    text: sincePrevious
      ? appendFlag(formatChange(formatter, sincePrevious), sincePrevious)
      : formatter.formatText(messages.firstReading),
    detail:
      sinceBaseline &&
      appendFlag(formatSinceBaseline(formatter, sinceBaseline), sinceBaseline),
    isStrong: sincePrevious?.isFlagged,
  };
};

const createReadingRow = (
  formatter: Formatter,
  report: RigReport,
  entry: ReportReading,
): Cell[] => {
  const {formatText, formatDate} = formatter;
  const {reading, load, gaugeName, sincePrevious} = entry;
  return [
    {text: formatSubject(formatter, report, reading, 'short')},
    {
      text: formatTensionWithLoad(formatter, reading, load),
      detail: joinDetails([
        formatDate(reading.takenAt),
        gaugeName,
        reading.retuned && formatText(messages.retuned),
      ]),
    },
    {
      text: sincePrevious ? formatTension(formatter, sincePrevious.from) : '',
      detail: sincePrevious && formatDate(sincePrevious.from.takenAt),
    },
    createChangeCell(formatter, entry),
  ];
};

export const createReadingSection = (
  formatter: Formatter,
  report: RigReport,
): Block[] => {
  const rows = report.readings.map(entry =>
    createReadingRow(formatter, report, entry),
  );
  return createSection(
    'heading',
    formatter.formatText(messages.readings),
    createTable(formatter, READING_COLUMNS, rows),
  );
};

export const createDiameterSection = (
  formatter: Formatter,
  report: InspectionReport,
): Block[] => {
  const rows = report.diameters.map(({componentId, diameter, previous}) => {
    const nominal = findReportComponent(report, componentId)?.component
      .diameter;
    const changes = [
      nominal && formatDiameterChange(formatter, diameter, nominal, 'nominal'),
      previous &&
        formatDiameterChange(formatter, diameter, previous, 'previous'),
    ];
    return [
      {text: formatSubject(formatter, report, {componentId}, 'short')},
      {text: diameter.text},
      {text: joinDetails(changes)},
    ];
  });
  return createSection(
    'heading',
    formatter.formatText(messages.diameters),
    createTable(formatter, DIAMETER_COLUMNS, rows),
  );
};
