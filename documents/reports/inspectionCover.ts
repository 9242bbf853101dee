import {countItems} from '../../domain/inspections/itemCounts';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import {
  BOAT_DETAIL_FIELDS,
  type BoatDetailField,
} from '../../domain/records/boat';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Inspection} from '../../domain/records/inspection';
import type {InspectionReport} from '../../domain/reports/types';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatCheckedCount} from '../../i18n/inspectionText';
import {methodMessages} from '../../i18n/vocabulary';
import type {Block, Fact} from '../model';
import {listDetailFacts, listRigFacts} from './boatFacts';
import {factMessages} from './messages';
import {createOverviewBlocks} from './openItems';
import {createRatingCell} from './reportText';

const messages = createMessages('reportCover', {
  vesselAndPolicy: 'Vessel and policy',
  items: 'Items',
  notCheckedCount: 'Not checked: {notChecked} of {total} items',
  addendumPointer:
    'Corrections, repairs and defects recorded after this inspection are in the addendum at the end.',
});

const COUNT_NAMES = ['good', 'fair', 'poor', 'na', 'notChecked'] as const;

/** The policy is printed only on an insurer's form: a rigger does not need it. */
export const listPrintedDetailFields = ({
  insurerWording,
}: ChecklistTemplate): readonly BoatDetailField[] =>
  insurerWording
    ? BOAT_DETAIL_FIELDS
    : ['make', 'year', 'hullNumber', 'ownerName'];

const fillMissingText = ({formatText}: Formatter, facts: Fact[]): Fact[] =>
  facts.map(fact => ({
    ...fact,
    text: fact.text || formatText(factMessages.notRecorded),
  }));

const listInspectionFacts = (
  formatter: Formatter,
  {startedAt, completedAt, inspectorName = '', method, answers}: Inspection,
): Fact[] => {
  const {formatText, formatDate} = formatter;
  const start = formatDate(startedAt);
  const end = formatDate(completedAt);
  return fillMissingText(formatter, [
    {
      label: formatText(factMessages.date),
      text:
        start === end ? end : formatText(factMessages.dateRange, {start, end}),
    },
    {label: formatText(factMessages.inspector), text: inspectorName},
    {
      label: formatText(factMessages.method),
      text: method ? formatText(methodMessages[method]) : '',
    },
    {
      label: formatText(messages.items),
      text: formatCheckedCount(formatter, countItems(answers)),
      isStrong: true,
    },
  ]);
};

export const createFactBlocks = (
  formatter: Formatter,
  report: InspectionReport,
): Block[] => {
  const {formatText} = formatter;
  const {template, rig, inspection} = report;
  const details = listDetailFacts(
    formatter,
    rig.boat,
    listPrintedDetailFields(template),
    {insurerName: template.insurerWording?.insurerName},
  );
  const vesselBlocks: Block[] = template.insurerWording
    ? [
        {type: 'subheading', text: formatText(messages.vesselAndPolicy)},
        {
          type: 'facts',
          facts: fillMissingText(formatter, details),
        },
      ]
    : [{type: 'facts', facts: details.filter(({text}) => text !== '')}];
  return [
    ...vesselBlocks,
    {type: 'facts', facts: listRigFacts(formatter, report)},
    {type: 'facts', facts: listInspectionFacts(formatter, inspection)},
  ];
};

export const createCountBlocks = (
  formatter: Formatter,
  {inspection, template}: InspectionReport,
): Block[] => {
  const itemCounts = countItems(inspection.answers);
  const ratings = {
    ...RATINGS_BY_SCHEME[template.ratingScheme],
    na: 'na',
    notChecked: 'notChecked',
  } as const;
  const counts = COUNT_NAMES.map(name => {
    const {text, condition} = createRatingCell(
      formatter,
      ratings[name],
      template,
    );
    return {
      label: text,
      text: formatter.formatNumber(itemCounts[name]),
      condition: itemCounts[name] > 0 ? condition : undefined,
    };
  });
  return [{type: 'counts', counts}];
};

export const createOpenItemBlocks = (
  formatter: Formatter,
  report: InspectionReport,
): Block[] => {
  const {formatText} = formatter;
  const {notChecked, total} = countItems(report.inspection.answers);
  const text = formatText(messages.notCheckedCount, {notChecked, total});
  return [
    ...createOverviewBlocks(formatter, report, notChecked > 0 ? [{text}] : []),
    {type: 'footnote', text: formatText(messages.addendumPointer)},
  ];
};
