import {createSelector} from '@reduxjs/toolkit';
import {listComponentResults} from '../../domain/inspections/results';
import type {Id} from '../../domain/records/common';
import type {Answer} from '../../domain/records/inspection';
import {selectDraftAnswers, selectOpenAnswers} from '../draftAnswers';
import {selectCompletedInspections} from '../inspections';
import {selectBoatOpenInspection} from '../openInspections';
import type {RootState} from '../types';

const listMeasuredIds = (answers: readonly Pick<Answer, 'diameters'>[]): Id[] =>
  answers
    .flatMap(({diameters}) => diameters ?? [])
    .map(({componentId}) => componentId);

const selectMeasuredIds = createSelector(
  [selectCompletedInspections],
  (inspections): ReadonlySet<Id> =>
    new Set(inspections.flatMap(({answers}) => listMeasuredIds(answers))),
);

const listOpenInspectionIds = (state: RootState, boatId: Id): Id[] => {
  const inspection = selectBoatOpenInspection(state, boatId);
  if (!inspection) {
    return [];
  }
  const answers = selectOpenAnswers(state, inspection.id);
  const results = listComponentResults({...inspection, answers}, state);
  return [
    ...results.map(({componentId}) => componentId),
    ...listMeasuredIds(selectDraftAnswers(state, inspection.id)),
  ];
};

/** Whether an open or completed inspection rated or measured the component. */
export const selectIsComponentInspected = (
  state: RootState,
  componentId: Id,
): boolean => {
  const boatId = state.components[componentId]?.boatId;
  return (
    boatId !== undefined &&
    (componentId in state.latestRatings ||
      listOpenInspectionIds(state, boatId).includes(componentId) ||
      selectMeasuredIds(state, boatId).has(componentId))
  );
};
