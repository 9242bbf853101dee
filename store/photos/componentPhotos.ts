import {createSelector} from '@reduxjs/toolkit';
import {compareTimestamps, getCalendarDate} from '../../domain/dates';
import {findComponentRating} from '../../domain/inspections/answers';
import type {OpenFinding} from '../../domain/inspections/findings';
import type {Id, Table, Timestamp} from '../../domain/records/common';
import type {Inspection} from '../../domain/records/inspection';
import type {Photo} from '../../domain/records/photo';
import {selectAllPhotos, selectItemPhotos, sortPhotos} from './photos';
import type {RootState} from '../types';

const isPhotoOfComponent = (
  photo: Photo,
  componentId: Id,
  inspections: Table<Inspection>,
): boolean => {
  if (photo.componentId) {
    return photo.componentId === componentId;
  }
  const answer = inspections[photo.inspectionId ?? '']?.answers.find(
    ({itemId}) => itemId === photo.itemId,
  );
  return findComponentRating(answer, componentId) !== undefined;
};

// It does not read draft answers, so a tap in the runner does not rebuild it.
const selectLinkedPhotos = createSelector(
  [
    selectAllPhotos,
    (state: RootState) => state.inspections,
    (_state: RootState, componentId: Id) => componentId,
  ],
  (photos, inspections, componentId): Photo[] =>
    sortPhotos(
      photos.filter(photo =>
        isPhotoOfComponent(photo, componentId, inspections),
      ),
    ),
);

/**
 * Oldest first: the component's own photos, and those of every item whose
 * answer names it. The array can be new on each call, so compare it shallowly.
 */
export const selectComponentPhotos = (
  state: RootState,
  componentId: Id,
): Photo[] => {
  const linkedPhotos = selectLinkedPhotos(state, componentId);
  const draftPhotos = Object.values(state.draftAnswers)
    .filter(({answer}) =>
      answer?.componentRatings.some(
        rating => rating.componentId === componentId,
      ),
    )
    .flatMap(draft => selectItemPhotos(state, draft.inspectionId, draft.itemId))
    .filter(photo => !photo.componentId);
  return draftPhotos.length > 0
    ? sortPhotos([...linkedPhotos, ...draftPhotos])
    : linkedPhotos;
};

const selectLatestPhotoSince = createSelector(
  [
    (state: RootState, componentId: Id) =>
      selectLinkedPhotos(state, componentId),
    (state: RootState) => state.inspections,
    (_state: RootState, _componentId: Id, openedAt: Timestamp) => openedAt,
  ],
  (photos, inspections, openedAt): Photo | undefined =>
    photos
      .filter(({inspectionId = '', takenAt}) => {
        // A defect is often photographed just before it is rated.
        const completedAt = inspections[inspectionId]?.completedAt;
        return completedAt
          ? compareTimestamps(completedAt, openedAt) >= 0
          : getCalendarDate(takenAt) >= getCalendarDate(openedAt);
      })
      .pop(),
);

/** Never a photo from before the finding, which would show the part as sound. */
export const selectFindingPhoto = (
  state: RootState,
  finding: OpenFinding,
): Photo | undefined =>
  finding.type === 'component'
    ? selectLatestPhotoSince(state, finding.id, finding.openedAt)
    : finding.inspectionIds
        .flatMap(inspectionId =>
          selectItemPhotos(state, inspectionId, finding.itemId),
        )
        .at(-1);
