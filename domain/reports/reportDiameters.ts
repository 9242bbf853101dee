import type {DiameterMeasurement, Inspection} from '../records/inspection';
import type {ReportDiameter} from './types';

const listDiameters = ({answers}: Inspection): DiameterMeasurement[] =>
  answers
    .filter(({diameters}) => diameters)
    .flatMap(({diameters = []}) => diameters);

/** `inspections` is newest first. Only earlier ones supply `previous`. */
export const listReportDiameters = (
  inspection: Inspection,
  inspections: readonly Inspection[],
): ReportDiameter[] => {
  const measurements = listDiameters(inspection);
  if (measurements.length === 0) {
    return [];
  }
  const earlierMeasurements = inspections
    .filter(({sequence}) => sequence < inspection.sequence)
    .flatMap(listDiameters);
  return measurements.map(measurement => ({
    ...measurement,
    previous: earlierMeasurements.find(
      ({componentId}) => componentId === measurement.componentId,
    )?.diameter,
  }));
};
