import {getRatingCondition} from '../../domain/condition';
import type {RigReport} from '../../domain/reports/types';
import {summarizeAges} from '../../domain/rigStatus';
import {FLAG_THRESHOLD_PERCENT} from '../../domain/tension/change';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import type {Block, Cell} from '../model';
import {createFindingRatingCell} from './findings';
import {formatSubject, type AnyReport} from './reportText';

// More would push the diagram off the first page.
const MAX_FINDING_LINE_COUNT = 4;

const messages = createMessages('reportOpenItems', {
  title: 'Open and overdue items',
  noFindings:
    '{isInspection, select, true {No finding was open when this inspection was completed} other {No finding is open}}',
  finding:
    '{rating}: {subject} (finding {number}{origin, select, otherInspection {, open since {date}} unfinishedInspection {, unfinished inspection} other {}})',
  moreFindings: '{count} more findings, {total} in all',
  overdue: 'Overdue for replacement: {components}',
  nearingEndOfLife: 'Near end of life: {components}',
  unknownAge: 'Age unknown: {components}',
  flaggedReadings:
    'Changed or drifted over {percent}%: {count, plural, one {# tension reading} other {# tension readings}}',
  unrated:
    'Not rated{isInspection, select, true { in this inspection} other {}}: {count} of {total} components',
});

const listFindingLines = (formatter: Formatter, report: AnyReport): Cell[] => {
  const {formatText, formatDate} = formatter;
  const lines = report.findings.map((finding, index) => ({
    condition: getRatingCondition(finding.rating),
    text: formatText(messages.finding, {
      rating: createFindingRatingCell(formatter, report, finding).text,
      subject: formatSubject(formatter, report, finding, 'short'),
      number: index + 1,
      origin: finding.origin,
      date: formatDate(finding.openedAt),
    }),
  }));
  if (lines.length === 0) {
    return [
      {
        text: formatText(messages.noFindings, {
          isInspection: report.inspection !== undefined,
        }),
      },
    ];
  }
  if (lines.length <= MAX_FINDING_LINE_COUNT) {
    return lines;
  }
  const omittedLines = lines.slice(MAX_FINDING_LINE_COUNT - 1);
  return [
    ...lines.slice(0, MAX_FINDING_LINE_COUNT - 1),
    {
      condition: omittedLines[0]?.condition,
      text: formatText(messages.moreFindings, {
        count: omittedLines.length,
        total: lines.length,
      }),
    },
  ];
};

const listAgeLines = (
  formatter: Formatter,
  {statuses, date}: RigReport,
): Cell[] => {
  const ages = summarizeAges(statuses, date);
  return (['overdue', 'nearingEndOfLife', 'unknownAge'] as const)
    .filter(state => ages[state].length > 0)
    .map(state => ({
      condition: state === 'overdue' ? 'poor' : undefined,
      text: formatter.formatText(messages[state], {
        components: formatComponentCounts(formatter, ages[state]),
      }),
    }));
};

const listReadingLines = (
  formatter: Formatter,
  {readings}: RigReport,
): Cell[] => {
  const count = readings.filter(
    ({sincePrevious, sinceBaseline}) =>
      sincePrevious?.isFlagged || sinceBaseline?.isFlagged,
  ).length;
  const text = formatter.formatText(messages.flaggedReadings, {
    percent: FLAG_THRESHOLD_PERCENT,
    count,
  });
  return count > 0 ? [{text}] : [];
};

const listUnratedLines = (
  {formatText}: Formatter,
  {statuses, inspection}: AnyReport,
): Cell[] => {
  const count = statuses.filter(({latestRating}) => !latestRating).length;
  const text = formatText(messages.unrated, {
    isInspection: inspection !== undefined,
    count,
    total: statuses.length,
  });
  return count > 0 ? [{text}] : [];
};

/** Everything unresolved or unknown about the rig, then its diagram. */
export const createOverviewBlocks = (
  formatter: Formatter,
  report: AnyReport,
  additionalLines: Cell[],
): Block[] => [
  {
    type: 'notice',
    title: formatter.formatText(messages.title),
    lines: [
      ...listFindingLines(formatter, report),
      ...listAgeLines(formatter, report),
      ...listReadingLines(formatter, report),
      ...additionalLines,
      ...listUnratedLines(formatter, report),
    ],
  },
  {
    type: 'diagram',
    rig: report.rig,
    conditionsById: Object.fromEntries(
      report.statuses.map(({component, condition}) => [
        component.id,
        condition,
      ]),
    ),
    pendingDefectIds: report.findings
      .filter(({origin}) => origin === 'unfinishedInspection')
      .flatMap(({componentId}) => componentId ?? []),
  },
];
