import type {CalendarDate, Id} from '../../../domain/records/common';

export interface TensionScreenParams {
  TensionForm: {componentId: Id; readingId?: Id};
  TensionReadings: {componentId: Id};
  TensionSheet: {boatId: Id};
  /** Compares the haul-out on `date`, or the latest, with the one before it. */
  HaulOutComparison: {boatId: Id; date?: CalendarDate};
  GaugePoints: {boatId: Id};
  GaugePointsForm: {boatId: Id; calibrationId?: Id};
}
