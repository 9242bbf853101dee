import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {ItemRating} from '../../domain/records/inspection';
import type {InspectionReport} from '../../domain/reports/types';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import type {Block, TableCell} from '../model';
import {createSection, createTable, type ColumnDefinition} from './blocks';
import {createCommentCell} from './itemComments';
import {createRatingCell, formatItem} from './reportText';

const FORM_RATINGS: ItemRating[] = [
  'pass',
  'attention',
  'fail',
  'na',
  'notChecked',
];

const CHECKLIST_COLUMNS: ColumnDefinition[] = [
  {name: 'item', weight: 38},
  {name: 'result', weight: 17},
  {name: 'comments', weight: 45, isSecondary: true},
];

const listFormColumns = (
  formatter: Formatter,
  template: ChecklistTemplate,
): ColumnDefinition[] => [
  {name: 'item', weight: 30},
  {
    name: 'result',
    weight: 20,
    options: FORM_RATINGS.map(rating =>
      formatRating(formatter, rating, template),
    ),
  },
  {name: 'comments', weight: 36, isSecondary: true},
];

interface SectionRows {
  title: string;
  rows: TableCell[][];
}

/** Only consecutive items share a section: a form can repeat a heading. */
const listSectionRows = (
  formatter: Formatter,
  report: InspectionReport,
): SectionRows[] => {
  const {template, inspection} = report;
  const sections: SectionRows[] = [];
  for (const item of template.items) {
    const answer = inspection.answers.find(({itemId}) => itemId === item.id);
    const rating = answer?.rating ?? 'notChecked';
    if (sections.at(-1)?.title !== item.section) {
      sections.push({title: item.section, rows: []});
    }
    sections.at(-1)?.rows.push([
      {text: formatItem(template, item.id)},
      {
        ...createRatingCell(formatter, rating, template),
        optionIndex: FORM_RATINGS.indexOf(rating),
      },
      answer ? createCommentCell(formatter, report, item, answer) : {text: ''},
    ]);
  }
  return sections;
};

/** A table per section. An insurer's form has tick columns. */
export const createItemBlocks = (
  formatter: Formatter,
  report: InspectionReport,
): Block[] => {
  const columns = report.template.insurerWording
    ? listFormColumns(formatter, report.template)
    : CHECKLIST_COLUMNS;
  return listSectionRows(formatter, report).flatMap(({title, rows}) =>
    createSection('subheading', title, createTable(formatter, columns, rows)),
  );
};
