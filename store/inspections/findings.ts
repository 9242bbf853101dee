import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {isDefect} from '../../domain/condition';
import {
  listOpenFindings,
  type OpenFinding,
} from '../../domain/inspections/findings';
import {
  buildLatestNamedRatings,
  isNewerThan,
} from '../../domain/inspections/latestRatings';
import {
  listNamedResults,
  listWorstResults,
  type ComponentResult,
} from '../../domain/inspections/results';
import type {Id} from '../../domain/records/common';
import type {Answer} from '../../domain/records/inspection';
import {selectOpenAnswers} from './draftAnswers';
import {selectInspection, selectSnapshots} from './inspections';
import {selectBoatOpenInspection} from './openInspections';
import {selectRig} from '../rig/rig';
import type {RootState} from '../types';

/** The boat's open findings: its active components' and its own. */
export const selectOpenFindings = createSelector(
  [
    selectRig,
    (state: RootState) => state.latestRatings,
    (state: RootState) => state.boatFindings,
    (state: RootState) => state.inspections,
  ],
  (rig, latestRatings, boatFindings, inspections): OpenFinding[] =>
    listOpenFindings({
      activeComponents: rig?.components ?? [],
      latestRatings,
      unresolvedBoatFindings: Object.values(boatFindings).filter(
        ({boatId, resolution}) => boatId === rig?.boat.id && !resolution,
      ),
      inspections,
    }),
);

/**
 * The findings that were open just after an inspection was completed. It reads
 * only immutable records, so its result never changes.
 */
export const selectFindingsAtCompletion = createSelector(
  [
    selectInspection,
    (state: RootState) => state.inspections,
    (state: RootState) => state.boatFindings,
    selectSnapshots,
  ],
  (inspection, inspections, boatFindings, snapshots): OpenFinding[] => {
    if (!inspection) {
      return [];
    }
    const {boatId, sequence, rigSnapshotId} = inspection;
    const sources = Object.values(inspections).filter(
      source => source.boatId === boatId && source.sequence <= sequence,
    );
    const sourceIds = new Set(sources.map(({id}) => id));
    return listOpenFindings({
      activeComponents: snapshots.rigSnapshots[rigSnapshotId]?.components ?? [],
      latestRatings: buildLatestNamedRatings(sources, snapshots),
      unresolvedBoatFindings: Object.values(boatFindings).filter(
        ({inspectionId, resolution}) =>
          sourceIds.has(inspectionId) &&
          (!resolution || resolution.sequence > sequence),
      ),
      inspections,
    });
  },
);

const selectBoatOpenAnswers = (
  state: RootState,
  boatId: Id,
): Answer[] | undefined => {
  const inspection = selectBoatOpenInspection(state, boatId);
  return inspection && selectOpenAnswers(state, inspection.id);
};

/** Per component, the open inspection's worst defect not yet rated over. */
export const selectPendingDefects = createSelector(
  [selectBoatOpenAnswers, (state: RootState) => state.latestRatings],
  (answers, latestRatings): ComponentResult[] =>
    listWorstResults(
      (answers ?? [])
        .flatMap(listNamedResults)
        .filter(
          result =>
            isDefect(result.rating) &&
            isNewerThan(result, latestRatings[result.componentId]),
        ),
    ),
);

/** Keeps its identity until the ids change, so an answer redraws no diagram. */
export const selectPendingDefectComponentIds = createSelector(
  [selectPendingDefects],
  (defects): Id[] => defects.map(({componentId}) => componentId),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** The open inspection's defects, on components and on the boat. */
export const selectPendingDefectCount = createSelector(
  [selectPendingDefects, selectBoatOpenAnswers],
  (componentDefects, answers): number =>
    componentDefects.length +
    (answers ?? []).filter(({boatDefect}) => boatDefect).length,
);

export const selectPendingDefect = (
  state: RootState,
  componentId: Id,
): ComponentResult | undefined => {
  const component = state.components[componentId];
  return (
    component &&
    selectPendingDefects(state, component.boatId).find(
      defect => defect.componentId === componentId,
    )
  );
};
