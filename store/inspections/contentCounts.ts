import {countDefects} from '../../domain/inspections/keptDefects';
import {isBlank} from '../../domain/input/text';
import type {Id} from '../../domain/records/common';
import {selectDraftAnswers, selectOpenAnswers} from './draftAnswers';
import {selectOpenInspection} from './openInspections';
import {selectInspectionPhotos} from '../photos/photos';
import {selectInspectionReadings} from '../tension/tensionReadings';
import type {RootState} from '../types';

export const CONTENT_TYPES = [
  'answers',
  'defects',
  'notes',
  'photos',
  'readings',
  'diameters',
] as const;

export type ContentCounts = Record<(typeof CONTENT_TYPES)[number], number>;

/** What discarding an open inspection would delete. */
export const selectContentCounts = (
  state: RootState,
  inspectionId: Id,
): ContentCounts => {
  const drafts = selectDraftAnswers(state, inspectionId);
  const answers = selectOpenAnswers(state, inspectionId);
  const notes = [
    selectOpenInspection(state, inspectionId)?.notes ?? '',
    ...drafts.map(({note}) => note),
  ];
  return {
    answers: answers.length,
    defects: countDefects(answers),
    notes: notes.filter(note => !isBlank(note)).length,
    photos: selectInspectionPhotos(state, inspectionId).length,
    readings: selectInspectionReadings(state, inspectionId).length,
    diameters: drafts.flatMap(({diameters}) => diameters ?? []).length,
  };
};
