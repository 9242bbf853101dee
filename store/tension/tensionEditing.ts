import {getCalendarDate, toCalendarDate} from '../../domain/dates';
import {findTensionError} from '../../domain/input/tension';
import {
  TEXT_LIMITS,
  type CalendarDate,
  type Id,
} from '../../domain/records/common';
import type {
  ReadingComparison,
  Tension,
  TensionReading,
} from '../../domain/records/tension';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {getNextTakenAt} from '../../domain/tension/readingOrder';
import type {Device} from '../../device/ports/device';
import {transactionCommitted} from '../databaseActions';
import {sheetDraftCleared} from './tensionDrafts';
import {
  readingsDeleted,
  readingsSaved,
  selectComponentReadings,
  selectReading,
} from './tensionReadings';
import {listComparisons} from './tensionSeries';
import type {AppThunk, RootState} from '../types';

interface ReadingDetails {
  /** Defaults to today for a new reading, and to its own date for an edit. */
  date?: CalendarDate;
  gaugeName?: string;
  retuned?: boolean;
}

interface ComponentTensionInput extends Tension {
  componentId: Id;
}

type ReadingInput = ComponentTensionInput & ReadingDetails;

interface SheetInput extends ReadingDetails {
  boatId: Id;
  tensions: ComponentTensionInput[];
}

export type ReadingError =
  | 'componentNotFound'
  | 'readingNotFound'
  | 'readOnly'
  | 'invalidValue'
  | 'futureDate'
  | 'gaugeNameTooLong';

/** Validates `input` and builds a new reading, or the edit of `original`. */
export const buildReading = (
  state: RootState,
  device: Device,
  {
    componentId,
    value,
    unit,
    date,
    gaugeName = '',
    retuned = false,
  }: ReadingInput,
  original?: TensionReading,
): Result<TensionReading, ReadingError> => {
  const component = state.components[componentId];
  const now = device.clock.getNow();
  const today = toCalendarDate(now);
  if (!component) {
    return createFailure('componentNotFound');
  }
  if (findTensionError({value, unit})) {
    return createFailure('invalidValue');
  }
  if (date && date > today) {
    return createFailure('futureDate');
  }
  if (gaugeName.trim().length > TEXT_LIMITS.name) {
    return createFailure('gaugeNameTooLong');
  }
  const keepsTime =
    original && (!date || date === getCalendarDate(original.takenAt));
  return createSuccess({
    id: original?.id ?? device.ids.createId(),
    boatId: component.boatId,
    componentId,
    value,
    unit,
    takenAt: keepsTime
      ? original.takenAt
      : getNextTakenAt(
          selectComponentReadings(state, componentId),
          date ?? today,
          now,
        ),
    gaugeName: gaugeName.trim() || undefined,
    retuned,
  });
};

/** An inspection's readings change only on its measuring page, while it is open. */
const getEditableReading = (
  state: RootState,
  readingId: Id,
): Result<TensionReading, ReadingError> => {
  const reading = selectReading(state, readingId);
  if (!reading) {
    return createFailure('readingNotFound');
  }
  return reading.inspectionId
    ? createFailure('readOnly')
    : createSuccess(reading);
};

export const addReading =
  (input: ReadingInput): AppThunk<Result<TensionReading, ReadingError>> =>
  (dispatch, getState, {device}) => {
    if (getState().components[input.componentId]?.status !== 'active') {
      return createFailure('componentNotFound');
    }
    const result = buildReading(getState(), device, input);
    if (result.ok) {
      dispatch(readingsSaved([result.value]));
    }
    return result;
  };

export const editReading =
  (
    readingId: Id,
    input: Tension & ReadingDetails,
  ): AppThunk<Result<TensionReading, ReadingError>> =>
  (dispatch, getState, {device}) => {
    const original = getEditableReading(getState(), readingId);
    const result = original.ok
      ? buildReading(
          getState(),
          device,
          {...original.value, ...input},
          original.value,
        )
      : original;
    if (result.ok) {
      dispatch(readingsSaved([result.value]));
    }
    return result;
  };

export const deleteReading =
  (readingId: Id): AppThunk<Result<TensionReading, ReadingError>> =>
  (dispatch, getState) => {
    const result = getEditableReading(getState(), readingId);
    if (result.ok) {
      dispatch(readingsDeleted([readingId]));
    }
    return result;
  };

/**
 * Saves every reading and clears the boat's draft, or changes nothing. A stay
 * that was replaced or retired since its reading was typed still takes it.
 */
export const saveTensionSheet =
  ({
    boatId,
    tensions,
    ...details
  }: SheetInput): AppThunk<Result<ReadingComparison[], ReadingError>> =>
  (dispatch, getState, {device}) => {
    const readings: TensionReading[] = [];
    for (const tension of tensions) {
      const result = buildReading(getState(), device, {...details, ...tension});
      if (!result.ok) {
        return result;
      }
      if (result.value.boatId !== boatId) {
        return createFailure('componentNotFound');
      }
      readings.push(result.value);
    }
    dispatch(
      transactionCommitted([
        readingsSaved(readings),
        sheetDraftCleared(boatId),
      ]),
    );
    return createSuccess(listComparisons(getState(), readings));
  };
