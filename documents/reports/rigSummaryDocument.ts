import {pairBySide} from '../../domain/componentOrder';
import {getAgeLimitStatus} from '../../domain/forecast';
import {countItems} from '../../domain/inspections/itemCounts';
import {BOAT_DETAIL_FIELDS} from '../../domain/records/boat';
import type {
  ListedInspection,
  RigSummaryReport,
} from '../../domain/reports/types';
import {listChartData} from '../../domain/tension/chartData';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {formatComponentName} from '../../i18n/componentNames';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatCheckedCount} from '../../i18n/inspectionText';
import {joinDetails} from '../../i18n/joinText';
import {methodMessages} from '../../i18n/vocabulary';
import type {Block, Cell, Fact, PrintableDocument} from '../model';
import {createSection, createTable, type ColumnDefinition} from './blocks';
import {listDetailFacts, listRigFacts} from './boatFacts';
import {createFindingBlocks} from './findings';
import {createInventorySection} from './inventory';
import {createReadingSection} from './measurements';
import {factMessages, limitMessages} from './messages';
import {createOverviewBlocks} from './openItems';
import {listDefectCounts} from './reportText';

const DOCUMENT_ID = 'rig-summary';

const messages = createMessages('rigSummaryDocument', {
  title: 'Rig Summary',
  subtitle: 'The standing rigging as recorded up to {date}',
  ageLimitDate: 'Oldest stay due {date}',
  ageLimitReached: 'At or past the insurer’s age limit: {components}',
  findings: 'Open findings',
  inspections: 'Latest inspections',
  corrected: 'Corrected afterwards: see its report',
  noInspections: 'No checklist inspection has been completed.',
});

const INSPECTION_COLUMNS: ColumnDefinition[] = [
  {name: 'checklist', weight: 30},
  {name: 'date', weight: 14},
  {name: 'result', weight: 32, isSecondary: true},
  {name: 'inspector', weight: 24, isSecondary: true},
];

/** The fact that states the insurer's limit, and the open item once it is reached. */
const describeAgeLimit = (
  formatter: Formatter,
  {rig, date}: RigSummaryReport,
): {facts: Fact[]; lines: Cell[]} => {
  const {formatText, formatInstallDate} = formatter;
  const years = rig.boat.insurerAgeLimitYears;
  if (years === undefined) {
    return {facts: [], lines: []};
  }
  const {reached, undated, firstDate} = getAgeLimitStatus(
    rig.components,
    years,
    date,
  );
  const fact = {
    label: formatText(factMessages.ageLimit),
    text: formatText(factMessages.ageLimitYears, {years}),
    // An undated stay may have reached the limit earlier.
    detail:
      firstDate && undated.length === 0
        ? formatText(messages.ageLimitDate, {
            date: formatInstallDate(firstDate),
          })
        : '',
  };
  const text = formatText(messages.ageLimitReached, {
    components: formatComponentCounts(formatter, reached),
  });
  return {
    facts: [fact],
    lines: reached.length > 0 ? [{text, isStrong: true}] : [],
  };
};

const createInspectionRow = (
  formatter: Formatter,
  {inspection, template, isCorrected}: ListedInspection,
): Cell[] => {
  const {completedAt, answers, inspectorName, method} = inspection;
  const counts = countItems(answers);
  const defectCounts = listDefectCounts(formatter, counts, template);
  const methodText = method && formatter.formatText(methodMessages[method]);
  return [
    {text: template.name},
    {text: formatter.formatDate(completedAt)},
    {
      text: [
        formatCheckedCount(formatter, counts),
        ...defectCounts.map(({text}) => text),
      ].join(', '),
      detail: isCorrected ? formatter.formatText(messages.corrected) : '',
    },
    {text: joinDetails([inspectorName, methodText])},
  ];
};

const createInspectionBlocks = (
  formatter: Formatter,
  {latestInspections}: RigSummaryReport,
): Block[] =>
  latestInspections.length > 0
    ? createTable(
        formatter,
        INSPECTION_COLUMNS,
        latestInspections.map(entry => createInspectionRow(formatter, entry)),
      )
    : [{type: 'paragraph', text: formatter.formatText(messages.noInspections)}];

/** The latest scale of each stay or pair that has a trend to show. */
const createChartsBlock = (
  formatter: Formatter,
  {rig, series}: RigSummaryReport,
): Block => ({
  type: 'charts',
  charts: pairBySide(
    series.map(({component}) => component),
    rig.components,
  ).flatMap(pair => {
    const [stay] = pair;
    const [data] = listChartData(
      series.filter(({component}) => pair.includes(component)),
    );
    if (!stay || !data?.lines.some(({points}) => points.length > 1)) {
      return [];
    }
    const side = pair.length > 1 ? 'center' : stay.side;
    return {title: formatComponentName(formatter, {...stay, side}, rig), data};
  }),
});

export const createRigSummaryDocument = (
  formatter: Formatter,
  report: RigSummaryReport,
): PrintableDocument => {
  const {formatText, formatDate} = formatter;
  const {rig, date} = report;
  const details = listDetailFacts(formatter, rig.boat, BOAT_DETAIL_FIELDS);
  const ageLimit = describeAgeLimit(formatter, report);
  return {
    id: DOCUMENT_ID,
    boatId: rig.boat.id,
    boatName: rig.boat.name,
    title: formatText(messages.title),
    subtitle: formatText(messages.subtitle, {date: formatDate(date)}),
    date,
    blocks: [
      {
        type: 'facts',
        facts: [...details.filter(({text}) => text !== ''), ...ageLimit.facts],
      },
      {type: 'facts', facts: listRigFacts(formatter, report)},
      ...createOverviewBlocks(formatter, report, ageLimit.lines),
      ...createSection(
        'heading',
        formatText(messages.inspections),
        createInspectionBlocks(formatter, report),
      ),
      ...createSection(
        'heading',
        formatText(messages.findings),
        createFindingBlocks(formatter, report),
      ),
      ...createReadingSection(formatter, report),
      createChartsBlock(formatter, report),
      ...createInventorySection(formatter, report),
      {type: 'footnote', text: formatText(limitMessages.hiddenParts)},
      {type: 'footnote', text: formatText(limitMessages.origin)},
    ],
  };
};
