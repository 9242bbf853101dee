import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {QUICK_RATE_TEMPLATE_ID} from '../../domain/records/checklist';
import type {Photo} from '../../domain/records/photo';
import {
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
import {selectOpenFindings} from '../inspections/findings';
import {selectFindingPhoto} from '../photos/componentPhotos';
import {selectLastCompletions} from '../inspections/inspections';
import {selectRig} from '../rig/rig';
import {selectComponentStatuses} from '../rig/rigStatus';
import {selectToday} from '../runtime';
import {listComponentSeries} from '../tension/tensionSeries';
import type {RootState} from '../types';
import {selectUnfinishedFindings} from './unfinishedFindings';

const selectState = (state: RootState): RootState => state;

// The next two selectors read the whole state. They keep their result's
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
