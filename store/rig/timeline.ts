import {createSelector} from '@reduxjs/toolkit';
import type {Inspection} from '../../domain/records/inspection';
import {buildTimeline, type TimelineEvent} from '../../domain/timeline';
import {selectComponentPhotos} from '../photos/componentPhotos';
import {selectComponent} from './components';
import {
  selectComponentInspections,
  selectRatingHistory,
} from '../inspections/inspections';
import {selectSeries} from '../tension/tensionSeries';
import type {RootState} from '../types';

const selectMeasuringInspections = createSelector(
  [selectComponentInspections, (state: RootState) => state.checklistSnapshots],
  (inspections, checklistSnapshots): Inspection[] => {
    const snapshotIds = new Set(
      Object.values(checklistSnapshots)
        .filter(({template}) =>
          template.items.some(item => item.measurement === 'diameter'),
        )
        .map(({id}) => id),
    );
    return inspections.filter(({checklistSnapshotId}) =>
      snapshotIds.has(checklistSnapshotId),
    );
  },
);

export const selectTimeline = createSelector(
  [
    selectComponent,
    selectRatingHistory,
    selectSeries,
    selectComponentPhotos,
    selectMeasuringInspections,
    (state: RootState) => state.corrections,
  ],
  (
    component,
    ratings,
    series,
    photos,
    measuringInspections,
    corrections,
  ): TimelineEvent[] =>
    component
      ? buildTimeline({
          component,
          ratings,
          series,
          photos,
          measuringInspections,
          corrections: Object.values(corrections),
        })
      : [],
);
