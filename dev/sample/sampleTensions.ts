import {isShroud} from '../../domain/componentKinds';
import type {Id} from '../../domain/records/common';
import type {Simulation} from './simulation';

export const SAMPLE_GAUGE = {unit: 'gauge', gaugeName: 'Spring gauge'} as const;

const TUNING_INTERVAL_MS = 3 * 365 * 24 * 60 * 60 * 1000;
const DROP_PER_INTERVAL = 4;

export const getTuningPeriod = (date: Date): number =>
  Math.floor(date.getTime() / TUNING_INTERVAL_MS);

/** Each shroud's reading, which falls slowly until the next tuning period. */
export const measureShrouds = (
  {listComponents, getRandom, now}: Simulation,
  boatId: Id,
): {componentId: Id; value: number}[] => {
  const drop =
    (now.getTime() / TUNING_INTERVAL_MS - getTuningPeriod(now)) *
    DROP_PER_INTERVAL;
  return listComponents(boatId)
    .filter(isShroud)
    .map(({id, kind}) => {
      const reading = (kind === 'capShroud' ? 40 : 31) - drop + getRandom();
      return {componentId: id, value: Math.round(reading * 2) / 2};
    });
};
