import {parseMeasurements} from '../../domain/input/measurements';
import {parseTension} from '../../domain/input/tension';
import type {Id} from '../../domain/records/common';
import type {
  ReadingOptions,
  TensionReading,
} from '../../domain/records/tension';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {transactionCommitted} from '../databaseActions';
import {measurementDraftChanged} from './tensionDrafts';
import {buildReading, type ReadingError} from './tensionEditing';
import {
  readingsDeleted,
  readingsSaved,
  selectInspectionReadings,
} from './tensionReadings';
import type {AppThunk, RootState} from '../types';

interface ItemTensionsInput extends ReadingOptions {
  inspectionId: Id;
  itemId: string;
  /** Every field on the page, as typed. */
  textByComponentId: Record<Id, string>;
}

export const listItemReadings = (
  state: RootState,
  inspectionId: Id,
  itemId: string,
): TensionReading[] =>
  selectInspectionReadings(state, inspectionId).filter(
    reading => reading.itemId === itemId,
  );

const isUnchanged = (
  reading: TensionReading,
  original: TensionReading | undefined,
): boolean =>
  reading.value === original?.value &&
  reading.unit === original.unit &&
  reading.gaugeName === original.gaugeName &&
  reading.retuned === original.retuned;

/**
 * Stores an open inspection's tension page. Valid text becomes that stay's one
 * reading. Invalid text removes the reading and is kept as a draft, so typing
 * 450 on a gauge does not leave 45 behind.
 */
export const saveItemTensions =
  ({
    inspectionId,
    itemId,
    textByComponentId,
    unit,
    gaugeName,
    retuned,
  }: ItemTensionsInput): AppThunk<Result<void, ReadingError>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const boatId = state.openInspections[inspectionId]?.boatId;
    if (!boatId) {
      return createFailure('readOnly');
    }
    // A stay that was replaced meanwhile keeps its reading, and takes no new one.
    const activeTextById = Object.fromEntries(
      Object.entries(textByComponentId).filter(([componentId]) => {
        const component = state.components[componentId];
        return component?.boatId === boatId && component.status === 'active';
      }),
    );
    const {measurements, invalidTextByComponentId} = parseMeasurements(
      activeTextById,
      text => parseTension(text, unit),
    );
    const originals = listItemReadings(state, inspectionId, itemId);
    const changedReadings: TensionReading[] = [];
    for (const {componentId, value: tension} of measurements) {
      const original = originals.find(
        reading => reading.componentId === componentId,
      );
      const result = buildReading(
        state,
        device,
        {...tension, componentId, gaugeName, retuned},
        original,
      );
      if (!result.ok) {
        return result;
      }
      if (!isUnchanged(result.value, original)) {
        changedReadings.push({...result.value, inspectionId, itemId});
      }
    }
    const clearedReadings = originals.filter(
      ({componentId}) =>
        componentId in activeTextById &&
        !measurements.some(
          measurement => measurement.componentId === componentId,
        ),
    );
    dispatch(
      transactionCommitted([
        readingsSaved(changedReadings),
        readingsDeleted(clearedReadings.map(({id}) => id)),
        measurementDraftChanged({
          boatId,
          inspectionId,
          itemId,
          unit,
          textByComponentId: invalidTextByComponentId,
        }),
      ]),
    );
    return createSuccess(undefined);
  };
