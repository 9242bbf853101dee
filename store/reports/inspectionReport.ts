import {createSelector} from '@reduxjs/toolkit';
import {getCalendarDate} from '../../domain/dates';
import {listComponentResults} from '../../domain/inspections/results';
import type {Id} from '../../domain/records/common';
import type {Inspection, Rig} from '../../domain/records/inspection';
import {listLaterEvents} from '../../domain/reports/laterEvents';
import {listReportDiameters} from '../../domain/reports/reportDiameters';
import {
  listInspectionFindings,
  sortWorstFirst,
} from '../../domain/reports/reportFindings';
import {
  isFindingPhoto,
  pickImageAtCompletion,
} from '../../domain/reports/reportPhotos';
import {buildReportRatings} from '../../domain/reports/reportRatings';
import {sortInRigOrder} from '../../domain/reports/rigOrder';
import type {
  Addendum,
  InspectionReport,
  ListedFinding,
  ReportReading,
} from '../../domain/reports/types';
import {listComponentStatuses} from '../../domain/rigStatus';
import {selectInspectionTemplate} from '../inspections/checklistSnapshots';
import {selectCorrections} from '../inspections/corrections';
import {selectFindingsAtCompletion} from '../inspections/findings';
import {
  selectCompletedInspections,
  selectInspection,
  selectSnapshots,
} from '../inspections/inspections';
import {
  selectAllPhotos,
  selectInspectionPhotos,
  sortPhotos,
} from '../photos/photos';
import {selectRigWithHistory} from '../rig/rig';
import {selectToday} from '../runtime';
import type {RootState} from '../types';
import {selectUnfinishedFindings} from './unfinishedFindings';

const selectBoatId = (state: RootState, inspectionId: Id): Id =>
  selectInspection(state, inspectionId)?.boatId ?? '';

const selectBoatInspections = (
  state: RootState,
  inspectionId: Id,
): Inspection[] =>
  selectCompletedInspections(state, selectBoatId(state, inspectionId));

const selectCurrentRig = (
  state: RootState,
  inspectionId: Id,
): Rig | undefined =>
  selectRigWithHistory(state, selectBoatId(state, inspectionId));

/** The rig at completion, then the rigs that its answers were given on. */
const selectSnapshotRigs = createSelector(
  [selectInspection, (state: RootState) => state.rigSnapshots],
  (inspection, rigSnapshots): Rig[] => {
    if (!inspection) {
      return [];
    }
    const {answers} = inspection;
    const snapshotIds = [
      inspection,
      ...answers,
      ...answers.flatMap(answer => answer.componentRatings),
    ].map(({rigSnapshotId}) => rigSnapshotId);
    return [...new Set(snapshotIds)].flatMap(id => rigSnapshots[id] ?? []);
  },
);

const selectListedFindings = createSelector(
  [
    selectInspection,
    selectInspectionTemplate,
    selectFindingsAtCompletion,
    selectAllPhotos,
  ],
  (inspection, template, findingsAtCompletion, photos): ListedFinding[] => {
    if (!inspection || !template) {
      return [];
    }
    return listInspectionFindings(
      inspection.answers,
      {inspectionId: inspection.id, sourceName: template.name},
      findingsAtCompletion,
    ).map(finding => ({
      ...finding,
      origin:
        finding.inspectionId === inspection.id ? 'current' : 'otherInspection',
      photos: sortPhotos(
        photos.filter(photo => isFindingPhoto(finding, photo)),
      ).map(pickImageAtCompletion),
    }));
  },
);

const selectReportReadings = createSelector(
  [selectInspection, (state: RootState) => state.tensionReadings],
  (inspection, readings): ReportReading[] =>
    (inspection?.readingComparisons ?? []).flatMap(comparison => {
      const reading = readings[comparison.readingId];
      return reading ? {...comparison, reading} : [];
    }),
);

export const selectInspectionReport = createSelector(
  [
    selectInspection,
    selectInspectionTemplate,
    selectSnapshots,
    selectSnapshotRigs,
    selectCurrentRig,
    selectBoatInspections,
    selectFindingsAtCompletion,
    selectListedFindings,
    selectReportReadings,
    selectInspectionPhotos,
  ],
  (
    inspection,
    template,
    snapshots,
    snapshotRigs,
    currentRig,
    inspections,
    findingsAtCompletion,
    findings,
    readings,
    photos,
  ): InspectionReport | undefined => {
    const [rig] = snapshotRigs;
    if (!inspection || !template || !rig || !currentRig) {
      return undefined;
    }
    const date = getCalendarDate(inspection.completedAt);
    const results = listComponentResults(inspection, snapshots);
    return {
      inspection,
      template,
      rig,
      // A stay that was measured and removed before any answer is in no snapshot.
      namingRigs: [
        ...snapshotRigs,
        {...rig, components: currentRig.components},
      ],
      date,
      results,
      statuses: listComponentStatuses(
        rig.components,
        buildReportRatings(
          inspection,
          template.name,
          results,
          findingsAtCompletion,
        ),
        date,
        inspection.warningYears,
      ),
      findings: sortWorstFirst(findings),
      readings: sortInRigOrder(
        rig,
        readings,
        ({reading}) => reading.componentId,
      ),
      diameters: sortInRigOrder(
        rig,
        listReportDiameters(inspection, inspections),
        ({componentId}) => componentId,
      ),
      photos: photos.map(pickImageAtCompletion),
    };
  },
);

export const selectAddendum = createSelector(
  [
    selectInspection,
    selectSnapshotRigs,
    selectCurrentRig,
    selectBoatInspections,
    (state: RootState) => state.checklistSnapshots,
    (state: RootState) => state.boatFindings,
    (state: RootState, inspectionId: Id) =>
      selectUnfinishedFindings(state, selectBoatId(state, inspectionId)),
    selectCorrections,
    selectToday,
  ],
  (
    inspection,
    snapshotRigs,
    currentRig,
    inspections,
    checklistSnapshots,
    boatFindings,
    unfinishedFindings,
    corrections,
    today,
  ): Addendum | undefined =>
    inspection &&
    currentRig && {
      today,
      boat: currentRig.boat,
      corrections,
      events: listLaterEvents(
        inspection,
        snapshotRigs.flatMap(({components}) => components),
        {
          inspections,
          checklistSnapshots,
          components: currentRig.components,
          unfinishedFindings,
          boatFindings: Object.values(boatFindings).filter(
            ({boatId}) => boatId === inspection.boatId,
          ),
        },
      ),
    },
);
