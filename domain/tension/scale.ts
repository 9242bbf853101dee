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

export const createGaugeScale = (
  gaugeName: string | undefined,
  {calibrations, wireDiameter}: ScaleContext,
): Scale => ({
  key: `gauge:${getGaugeKey(gaugeName)}`,
  gaugeName,
  calibration: findCalibration(calibrations, gaugeName, wireDiameter),
});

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
