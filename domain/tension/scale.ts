import type {Dimension} from '../records/common';
import type {GaugeCalibration, TensionReading} from '../records/tension';
import {findCalibration, getGaugeKey} from './calibration';

const FORCE_SCALE_KEY = 'force';

export interface ScaleContext {
  wireDiameter?: Dimension;
  calibrations: readonly GaugeCalibration[];
}

export interface Scale {
  /** Equal for comparable readings: all forces, or one gauge's units. */
  key: string;
  gaugeName?: string;
  calibration?: GaugeCalibration;
}

const getGaugeScaleKey = (gaugeName: string | undefined): string =>
  `gauge:${getGaugeKey(gaugeName)}`;

export const createGaugeScale = (
  gaugeName: string | undefined,
  {calibrations, wireDiameter}: ScaleContext,
): Scale => ({
  key: getGaugeScaleKey(gaugeName),
  gaugeName,
  calibration: findCalibration(calibrations, gaugeName, wireDiameter),
});

/**
 * The scale of the readings that precede any gauge name. They compare with the
 * first gauge to be named, so that naming it does not suppress a flag.
 */
export const createInitialGaugeScale = (
  sortedReadings: readonly TensionReading[],
  context: ScaleContext,
): Scale => {
  const firstGaugeName = sortedReadings.find(
    ({unit, gaugeName}) => unit === 'gauge' && gaugeName,
  )?.gaugeName;
  return {
    ...createGaugeScale(undefined, context),
    key: getGaugeScaleKey(firstGaugeName),
  };
};

/** `previousGaugeScale` is the scale of the last reading in gauge units. */
export const getScale = (
  {unit, gaugeName}: Pick<TensionReading, 'unit' | 'gaugeName'>,
  previousGaugeScale: Scale,
  context: ScaleContext,
): Scale => {
  if (unit !== 'gauge') {
    return {key: FORCE_SCALE_KEY, gaugeName};
  }
  return gaugeName && gaugeName !== previousGaugeScale.gaugeName
    ? createGaugeScale(gaugeName, context)
    : previousGaugeScale;
};
