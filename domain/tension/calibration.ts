import {findTensionError} from '../input/tension';
import {getNameKey} from '../input/text';
import type {Dimension} from '../records/common';
import type {GaugeCalibration, GaugePoint, Tension} from '../records/tension';

const MIN_GAUGE_POINTS = 2;
export const MAX_GAUGE_POINTS = 40;

/** 7.94 mm is 5/16 in, but 4 mm is not 5/32 in, which is 0.03 mm smaller. */
const DIAMETER_TOLERANCE_MILLIMETERS = 0.02;

export type GaugePointsError =
  'tooFewPoints' | 'tooManyPoints' | 'invalidPoint' | 'notAscending';

/** Equal for spellings of one name, such as `Loos PT-2` and `loos pt2`. */
export const getGaugeKey = (gaugeName = ''): string =>
  getNameKey(gaugeName).replace(/[-.,'"#_]/g, '');

export const isSameWireSize = (
  left: Dimension | undefined,
  right: Dimension,
): boolean =>
  left !== undefined &&
  Math.abs(left.millimeters - right.millimeters) <
    DIAMETER_TOLERANCE_MILLIMETERS;

export const findCalibration = (
  calibrations: readonly GaugeCalibration[],
  gaugeName: string | undefined,
  wireDiameter: Dimension | undefined,
): GaugeCalibration | undefined =>
  calibrations.find(
    calibration =>
      isSameWireSize(wireDiameter, calibration.wireDiameter) &&
      getGaugeKey(calibration.gaugeName) === getGaugeKey(gaugeName),
  );

/** Linear between the two nearest points. Undefined outside the points. */
export const interpolateLoad = (
  {points, loadUnit}: GaugeCalibration,
  reading: number,
): Tension | undefined => {
  const upperIndex = points.findIndex(point => point.reading >= reading);
  const upper = points[upperIndex];
  const lower = points[upperIndex - 1];
  if (upper?.reading === reading) {
    return {value: upper.load, unit: loadUnit};
  }
  if (!upper || !lower) {
    return undefined;
  }
  const fraction = (reading - lower.reading) / (upper.reading - lower.reading);
  const load = lower.load + fraction * (upper.load - lower.load);
  // A short decimal, so that floating-point error cannot raise a flag.
  return {value: Math.round(load * 100) / 100, unit: loadUnit};
};

export const sortGaugePoints = (points: readonly GaugePoint[]): GaugePoint[] =>
  [...points].sort((left, right) => left.reading - right.reading);

const isValidPoint = ({reading, load}: GaugePoint): boolean =>
  !findTensionError({value: reading, unit: 'gauge'}) &&
  !findTensionError({value: load, unit: 'kg'});

export const findGaugePointsError = (
  points: readonly GaugePoint[],
): GaugePointsError | undefined => {
  if (points.length < MIN_GAUGE_POINTS) {
    return 'tooFewPoints';
  }
  if (points.length > MAX_GAUGE_POINTS) {
    return 'tooManyPoints';
  }
  if (!points.every(isValidPoint)) {
    return 'invalidPoint';
  }
  const isAscending = sortGaugePoints(points).every((point, index, sorted) => {
    const previous = sorted[index - 1];
    return (
      !previous ||
      (point.reading > previous.reading && point.load > previous.load)
    );
  });
  return isAscending ? undefined : 'notAscending';
};
