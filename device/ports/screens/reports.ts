import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface ReportsScreenParams {
  History: NoParams;
  Report: {inspectionId: Id};
  RigSummary: {boatId: Id};
  BoatDetails: {boatId: Id};
}
