import {groupByKey} from '../../domain/collections';
import type {ComponentStatus} from '../../domain/rigStatus';
import {formatComponentName, formatMastName} from '../../i18n/componentNames';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import {joinText} from '../../i18n/joinText';
import {formatLife, formatYears} from '../../i18n/statusText';
import {conditionMessages, materialMessages} from '../../i18n/vocabulary';
import type {Block, Cell} from '../model';
import {createSection, createTable, type ColumnDefinition} from './blocks';
import type {AnyReport} from './reportText';

const messages = createMessages('reportInventory', {
  title: 'Component inventory',
  noMast: 'Elsewhere on the boat',
  overdue: 'Overdue',
  pendingDefect: 'Now {rating} in an unfinished inspection',
});

const COLUMNS: ColumnDefinition[] = [
  {name: 'component', weight: 27},
  {name: 'material', weight: 15.5, isSecondary: true},
  {name: 'installed', weight: 11, isSecondary: true},
  {name: 'age', weight: 9, isSecondary: true},
  {name: 'life', weight: 18, isSecondary: true},
  {name: 'condition', weight: 19.5},
];

// A rating from the reported inspection needs no source: the report is its source.
const createConditionCell = (
  formatter: Formatter,
  {inspection, template, findings}: AnyReport,
  {component, condition, life, latestRating}: ComponentStatus,
): Cell => {
  const {formatText, formatDate} = formatter;
  const source =
    latestRating?.inspectionId === inspection?.id ? undefined : latestRating;
  const ratingWord = latestRating
    ? formatRating(
        formatter,
        latestRating.rating,
        source ? undefined : template,
      )
    : formatText(conditionMessages.unrated);
  const ratingText = joinText(
    [ratingWord, source && formatDate(source.ratedAt)],
    ', ',
  );
  const pendingDefect = findings.find(
    ({componentId, origin}) =>
      componentId === component.id && origin === 'unfinishedInspection',
  );
  const isOverdue = life.state === 'overdue';
  const details = [
    isOverdue && ratingText,
    source?.sourceName,
    pendingDefect &&
      formatText(messages.pendingDefect, {
        rating: formatRating(formatter, pendingDefect.rating),
      }),
  ];
  return {
    condition,
    text: isOverdue ? formatText(messages.overdue) : ratingText,
    detail: joinText(details, '\n'),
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
