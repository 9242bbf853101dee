import {getCalendarDate} from '../../domain/dates';
import {listComponentResults} from '../../domain/inspections/results';
import type {Answer, Inspection} from '../../domain/records/inspection';
import type {Formatter} from '../../i18n/formatter';
import {
  locationMessages,
  ratingMessages,
  reasonMessages,
} from '../../i18n/vocabulary';
import {selectCorrections} from '../../store/inspections/corrections';
import type {RootState} from '../../store/types';
import {createComponentNameCache} from './componentNames';
import type {CsvRow, CsvTable} from './writeCsv';

const COLUMNS = [
  'boat',
  'completed',
  'checklist',
  'item',
  'component',
  'rating',
  'ratedOn',
  'location',
  'reason',
  'note',
  'corrections',
  'inspectionId',
  'componentId',
] as const;

/** One row for each rated component of an item, or one for the item itself. */
export const createResultsTable = (
  state: RootState,
  formatter: Formatter,
): CsvTable => {
  const {formatText} = formatter;
  const getComponentName = createComponentNameCache(formatter);

  const listAnswerRows = (
    {checklistSnapshotId}: Inspection,
    answer: Answer,
  ): CsvRow[] => {
    const componentRows = listComponentResults(
      {checklistSnapshotId, answers: [answer]},
      state,
    ).map(
      ({
        componentId,
        rigSnapshotId,
        rating,
        ratedAt,
        location,
        reason,
        note,
      }) => ({
        component: getComponentName(
          state.rigSnapshots[rigSnapshotId],
          componentId,
        ),
        rating: formatText(ratingMessages[rating]),
        ratedOn: getCalendarDate(ratedAt),
        location: location && formatText(locationMessages[location]),
        reason: reason && formatText(reasonMessages[reason]),
        note,
        componentId,
      }),
    );
    const {boatDefect} = answer;
    if (componentRows.length > 0 && !boatDefect) {
      return componentRows;
    }
    const itemRow = {
      rating: formatText(ratingMessages[boatDefect?.rating ?? answer.rating]),
      ratedOn: getCalendarDate(answer.answeredAt),
      location: boatDefect?.description,
      note: answer.note,
    };
    return [itemRow, ...componentRows];
  };

  const listInspectionRows = (inspection: Inspection): CsvRow[] => {
    const template =
      state.checklistSnapshots[inspection.checklistSnapshotId]?.template;
    const corrections = selectCorrections(state, inspection.id);
    return inspection.answers.flatMap((answer, index) => {
      const sharedCells = {
        boat: state.boats[inspection.boatId]?.name,
        completed: getCalendarDate(inspection.completedAt),
        checklist: template?.name,
        item: template?.items[index]?.title,
        corrections: corrections
          .filter(({itemId}) => !itemId || itemId === answer.itemId)
          .map(({createdAt, note}) => `${getCalendarDate(createdAt)}: ${note}`)
          .join('\n'),
        inspectionId: inspection.id,
      };
      return listAnswerRows(inspection, answer).map(row => ({
        ...sharedCells,
        ...row,
      }));
    });
  };

  return {
    columns: COLUMNS,
    rowSources: Object.values(state.inspections)
      .sort((left, right) => left.sequence - right.sequence)
      .map(inspection => () => listInspectionRows(inspection)),
  };
};
