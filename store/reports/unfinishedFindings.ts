import {createSelector} from '@reduxjs/toolkit';
import {listAnswerFindings} from '../../domain/reports/reportFindings';
import type {ListedFinding} from '../../domain/reports/types';
import {selectInspectionTemplate} from '../inspections/checklistSnapshots';
import {selectOpenAnswers} from '../inspections/draftAnswers';
import {selectPendingDefectComponentIds} from '../inspections/findings';
import {selectBoatOpenInspection} from '../inspections/openInspections';
import {selectBoatIdArgument} from '../rig/rig';
import type {RootState} from '../types';

/**
 * The defects in the boat's open inspection. The result keeps its identity while
 * its content is equal, so other changes rebuild no report.
 */
export const selectUnfinishedFindings = createSelector(
  [(state: RootState) => state, selectBoatIdArgument],
  (state, boatId): ListedFinding[] => {
    const inspectionId = selectBoatOpenInspection(state, boatId)?.id;
    if (!inspectionId) {
      return [];
    }
    const pendingIds = selectPendingDefectComponentIds(state, boatId).filter(
      id => state.components[id]?.status === 'active',
    );
    return listAnswerFindings(selectOpenAnswers(state, inspectionId), {
      inspectionId,
      sourceName: selectInspectionTemplate(state, inspectionId)?.name ?? '',
    })
      .filter(
        ({componentId}) => !componentId || pendingIds.includes(componentId),
      )
      .map(finding => ({
        ...finding,
        origin: 'unfinishedInspection',
        photos: [],
      }));
  },
  {
    memoizeOptions: {
      resultEqualityCheck: (left, right) =>
        JSON.stringify(left) === JSON.stringify(right),
    },
  },
);
