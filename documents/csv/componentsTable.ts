import {compareTimestamps, getCalendarDate} from '../../domain/dates';
import type {Rig} from '../../domain/records/inspection';
import {
  listComponentStatuses,
  type ComponentStatus,
} from '../../domain/rigStatus';
import {formatComponentName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {formatStatusWord} from '../../i18n/statusText';
import {
  kindMessages,
  materialMessages,
  ratingMessages,
} from '../../i18n/vocabulary';
import {selectRigWithHistory} from '../../store/rig/rig';
import {selectToday} from '../../store/runtime';
import {selectSetting} from '../../store/settings';
import type {RootState} from '../../store/types';
import {valueMessages} from './messages';
import type {CsvRow, CsvTable} from './writeCsv';

const COLUMNS = [
  'boat',
  'component',
  'kind',
  'material',
  'status',
  'installDate',
  'installPrecision',
  'age',
  'lifespan',
  'yearsLeft',
  'condition',
  'latestRating',
  'ratedOn',
  'checklist',
  'diameter',
  'pinToPinLength',
  'pinSize',
  'removedOn',
  'componentId',
] as const;

const createRow = (
  formatter: Formatter,
  rig: Rig,
  status: ComponentStatus,
): CsvRow => {
  const {formatText} = formatter;
  const {component, life, latestRating} = status;
  const {installDate, removal} = component;
  const isActive = component.status === 'active';
  const knownLife = isActive && life.state !== 'unknown' ? life : undefined;
  return {
    boat: rig.boat.name,
    component: formatComponentName(formatter, component, rig),
    kind: formatText(kindMessages[component.kind]),
    material: formatText(materialMessages[component.material]),
    status: formatText(valueMessages[component.status]),
    installDate: installDate?.date,
    installPrecision:
      installDate && formatText(valueMessages[installDate.precision]),
    age: knownLife?.ageYears,
    lifespan: component.lifespanYears,
    yearsLeft: knownLife?.remainingYears,
    condition: isActive ? formatStatusWord(formatter, status) : undefined,
    latestRating:
      latestRating && formatText(ratingMessages[latestRating.rating]),
    ratedOn: latestRating && getCalendarDate(latestRating.ratedAt),
    checklist: latestRating?.sourceName,
    diameter: component.diameter?.text,
    pinToPinLength: component.pinToPinLength?.text,
    pinSize: component.pinSize?.text,
    removedOn: removal && getCalendarDate(removal.recordedAt),
    componentId: component.id,
  };
};

export const createComponentsTable = (
  state: RootState,
  formatter: Formatter,
): CsvTable => ({
  columns: COLUMNS,
  rowSources: Object.values(state.boats)
    .sort((left, right) => compareTimestamps(left.createdAt, right.createdAt))
    .flatMap(boat => selectRigWithHistory(state, boat.id) ?? [])
    .map(
      rig => () =>
        listComponentStatuses(
          rig.components,
          state.latestRatings,
          selectToday(state),
          selectSetting(state, 'warningYears'),
        ).map(status => createRow(formatter, rig, status)),
    ),
});
