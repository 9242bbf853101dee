import {groupByKey} from '../../domain/collections';
import type {ComponentStatus} from '../../domain/rigStatus';
import {formatComponentName, formatMastName} from '../../i18n/componentNames';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import {formatLife, formatStatusWord, formatYears} from '../../i18n/statusText';
import {materialMessages} from '../../i18n/vocabulary';
import type {Block, Cell} from '../model';
import {
  createSection,
  createTable,
  joinText,
  type ColumnDefinition,
} from './blocks';
import type {AnyReport} from './reportText';

const messages = createMessages('reportInventory', {
  title: 'Component inventory',
  noMast: 'Elsewhere on the boat',
  rated: 'Rated {rating}',
});

const COLUMNS: ColumnDefinition[] = [
  {name: 'component', weight: 26},
  {name: 'material', weight: 16, isSecondary: true},
  {name: 'installed', weight: 11, isSecondary: true},
  {name: 'age', weight: 9, isSecondary: true},
  {name: 'life', weight: 17, isSecondary: true},
  {name: 'condition', weight: 21},
];

// A rating from the reported inspection needs no source: the report is its source.
const createConditionCell = (
  formatter: Formatter,
  {inspection, template}: AnyReport,
  status: ComponentStatus,
): Cell => {
  const {condition, life, latestRating} = status;
  if (!latestRating) {
    return {condition, text: formatStatusWord(formatter, status)};
  }
  const isOwnRating = latestRating.inspectionId === inspection?.id;
  const isOverdue = life.state === 'overdue';
  const rating = formatRating(
    formatter,
    latestRating.rating,
    isOwnRating ? template : undefined,
  );
  return {
    condition,
    text: isOverdue
      ? formatStatusWord(formatter, {...status, latestRating: undefined})
      : rating,
    detail: joinText(
      [
        isOverdue && formatter.formatText(messages.rated, {rating}),
        !isOwnRating && latestRating.sourceName,
        !isOwnRating && formatter.formatDate(latestRating.ratedAt),
      ],
      ', ',
    ),
  };
};

const createRow = (
  formatter: Formatter,
  report: AnyReport,
  status: ComponentStatus,
): Cell[] => {
  const {component, life} = status;
  const {stayId, material, diameter, installDate} = component;
  const materialName = formatter.formatText(materialMessages[material]);
  const nameLength = stayId ? 'short' : 'full';
  return [
    {
      text: formatComponentName(formatter, component, report.rig, nameLength),
      isStrong: !stayId,
    },
    {text: joinText([materialName, diameter?.text], ', ')},
    {text: installDate ? formatter.formatInstallDate(installDate) : ''},
    {
      text:
        life.state === 'unknown' ? '' : formatYears(formatter, life.ageYears),
    },
    {text: formatLife(formatter, life), isStrong: life.state !== 'fine'},
    createConditionCell(formatter, report, status),
  ];
};

export const createInventorySection = (
  formatter: Formatter,
  report: AnyReport,
): Block[] => {
  const {formatText} = formatter;
  const {masts} = report.rig;
  const getGroupTitle = ({component}: ComponentStatus): string => {
    const mast = masts.find(({id}) => id === component.mastId);
    if (masts.length === 1) {
      return '';
    }
    return mast ? formatMastName(formatter, mast) : formatText(messages.noMast);
  };
  const tables = [...groupByKey(report.statuses, getGroupTitle)].flatMap(
    ([title, statuses]) => {
      const rows = statuses.map(status => createRow(formatter, report, status));
      return createSection(
        'subheading',
        title,
        createTable(formatter, COLUMNS, rows),
      );
    },
  );
  return createSection('heading', formatText(messages.title), tables);
};
