import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {QUICK_RATE_TEMPLATE_ID} from '../../domain/records/checklist';
import type {Photo} from '../../domain/records/photo';
import {
  listAnswerFindings,
  sortWorstFirst,
  toReportFinding,
} from '../../domain/reports/reportFindings';
import {pickLatestImage} from '../../domain/reports/reportPhotos';
import type {
  ListedInspection,
  ListedFinding,
  RigSummaryReport,
} from '../../domain/reports/types';
import {
  findLatestEntry,
  type ComponentSeries,
} from '../../domain/tension/series';
import {selectInspectionTemplate} from '../checklistSnapshots';
import {selectOpenAnswers} from '../draftAnswers';
import {selectOpenFindings, selectPendingDefectComponentIds} from '../findings';
import {selectFindingPhoto} from '../componentPhotos';
import {selectLastCompletions} from '../inspections';
import {selectBoatOpenInspection} from '../openInspections';
import {selectBoatIdArgument, selectRig} from '../rig';
import {selectComponentStatuses} from '../rigStatus';
import {selectToday} from '../runtime';
import {listComponentSeries} from '../tensionSeries';
import type {RootState} from '../types';

const selectState = (state: RootState): RootState => state;

// The next three selectors read the whole state. They keep their result's
// identity while its content is equal, so other changes rebuild no summary.
const selectRigSeries = createSelector(
  [selectState, selectRig],
  (state, rig): ComponentSeries[] =>
    listComponentSeries(state, rig?.components ?? []).filter(
      ({series}) => series.length > 0,
    ),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectOpenFindingPhotos = createSelector(
  [selectState, selectOpenFindings],
  (state, findings): (Photo | undefined)[] =>
    findings.map(finding => selectFindingPhoto(state, finding)),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectUnfinishedFindings = createSelector(
  [selectState, selectBoatIdArgument],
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

const selectLatestInspections = createSelector(
  [
    selectLastCompletions,
    (state: RootState) => state.checklistSnapshots,
    (state: RootState) => state.corrections,
  ],
  (lastCompletions, checklistSnapshots, corrections): ListedInspection[] =>
    Object.values(lastCompletions)
      .filter(({templateId}) => templateId !== QUICK_RATE_TEMPLATE_ID)
      .sort((left, right) => right.sequence - left.sequence)
      .flatMap(inspection => {
        const snapshot = checklistSnapshots[inspection.checklistSnapshotId];
        const isCorrected = Object.values(corrections).some(
          ({inspectionId}) => inspectionId === inspection.id,
        );
        return snapshot
          ? {inspection, template: snapshot.template, isCorrected}
          : [];
      }),
);

export const selectRigSummaryReport = createSelector(
  [
    selectRig,
    selectToday,
    selectComponentStatuses,
    selectOpenFindings,
    selectOpenFindingPhotos,
    selectUnfinishedFindings,
    selectRigSeries,
    selectLatestInspections,
  ],
  (
    rig,
    today,
    statuses,
    openFindings,
    findingPhotos,
    unfinishedFindings,
    series,
    latestInspections,
  ): RigSummaryReport | undefined =>
    rig && {
      rig,
      namingRigs: [rig],
      date: today,
      statuses,
      findings: sortWorstFirst([
        ...openFindings.map((finding, index): ListedFinding => {
          const photo = findingPhotos[index];
          return {
            ...toReportFinding(finding),
            origin: 'otherInspection',
            photos: photo ? [pickLatestImage(photo)] : [],
          };
        }),
        ...unfinishedFindings,
      ]),
      readings: series.flatMap(stay => findLatestEntry(stay.series) ?? []),
      series,
      latestInspections,
    },
);
